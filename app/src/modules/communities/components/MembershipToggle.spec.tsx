import { screen, userEvent } from '@testing-library/react-native';
import { Refusal, renderWithServices } from '~/testing';
import { communitiesSync } from '..';
import { MembershipToggle } from './MembershipToggle';

test('a refused change flips back and says why', async () => {
  await renderWithServices(
    <MembershipToggle name="notifyNews" label="News" icon="article" />,
    {
      modules: [communitiesSync],
      routes: {
        updateMembership: () => Promise.reject(new Refusal('forbidden')),
      },
    },
  );
  await userEvent.press(screen.getByRole('switch'));
  expect(
    await screen.findByText('You are not allowed to do this.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeChecked();
});
