import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import type { ScreenProps } from '~/common/routes';
import { aUser, FAKE_TOKEN, renderWithServices } from '~/testing';
import { SignUpScreen } from './SignUpScreen';

async function fillIn(demo: boolean) {
  const world = await renderWithServices(
    <SignUpScreen {...({} as ScreenProps<'SignUp'>)} />,
    {
      signedIn: false,
      routes: {
        getAuthOptions: () => ({ mail: true, demo }),
        requestLink: () => {},
        signUp: () => ({ token: FAKE_TOKEN, user: aUser() }),
      },
    },
  );
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'ana@exmple.org');
  fireEvent.changeText(
    screen.getByLabelText('Password'),
    'three green balconies',
  );
  return world;
}

const press = async (name: string) =>
  userEvent.press(await screen.findByRole('button', { name }));

test('a corrected address gets a code of its own', async () => {
  const { api } = await fillIn(false);
  await press('Continue');
  await screen.findByLabelText('Code from the e-mail');
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'ana@example.org');
  await press('Continue');
  await screen.findByText(/We wrote to ana@example.org/);
  expect(api.callsTo('requestLink').map(call => call.body.email)).toEqual([
    'ana@exmple.org',
    'ana@example.org',
  ]);
  expect(api.callsTo('signUp')).toEqual([]);
});

test('the demo asks for no code', async () => {
  const { api, services } = await fillIn(true);
  await press('Create account');
  await waitFor(() =>
    expect(services.session.state.get().status).toBe('signedIn'),
  );
  expect(api.callsTo('requestLink')).toEqual([]);
});
