import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { aResidence, Refusal, renderWithServices } from '~/testing';
import { CodeForm } from './CodeForm';

async function enter(code: string) {
  fireEvent.changeText(screen.getByLabelText('Invitation code'), code);
  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

test.each([
  ['unknown', 'Unknown code'],
  ['expired', 'Code expired'],
  ['revoked', 'Code no longer valid'],
  ['exhausted', 'Code no longer valid'],
] as const)('a code that is %s says "%s"', async (code, message) => {
  const previewInvite = () => Promise.reject(new Refusal(code));
  await renderWithServices(<CodeForm onFound={jest.fn()} />, {
    routes: { previewInvite },
  });
  await enter('AB3D7KMQ');
  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

test('a code of the wrong length costs no attempt', async () => {
  const { api } = await renderWithServices(<CodeForm onFound={jest.fn()} />);
  await enter('AB3D');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    'A code has 8 letters and digits.',
  );
  expect(api.callsTo('previewInvite')).toEqual([]);
});

test("a link's code is looked up once, without a press", async () => {
  const onFound = jest.fn();
  const preview = { community: aResidence().community, membership: null };
  const { api } = await renderWithServices(
    <CodeForm linkedCode="AB3D7KMQ" onFound={onFound} />,
    { routes: { previewInvite: () => preview } },
  );
  await waitFor(() =>
    expect(onFound).toHaveBeenCalledWith({ ...preview, code: 'AB3D7KMQ' }),
  );
  expect(api.callsTo('previewInvite')).toHaveLength(1);
});
