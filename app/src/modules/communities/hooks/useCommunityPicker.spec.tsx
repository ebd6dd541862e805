import { screen, userEvent } from '@testing-library/react-native';
import { TitleBar } from '~/common/ui';
import { aResidence, renderWithServices } from '~/testing';
import { useCommunityPicker } from './useCommunityPicker';

function Header() {
  return (
    <TitleBar title="Feed" {...useCommunityPicker({ lilas: 1, roses: 3 })} />
  );
}

test('counts what is unread elsewhere, and switches there', async () => {
  const memberships = [
    aResidence(),
    aResidence({ community: { id: 'roses', name: 'Les Roses' } }),
  ];
  await renderWithServices(<Header />, { memberships });
  await userEvent.press(
    screen.getByRole('button', { name: /now Les Lilas, 3 unread elsewhere/ }),
  );
  await userEvent.press(
    screen.getByRole('button', { name: 'Les Roses, 3 unread' }),
  );
  expect(
    await screen.findByRole('button', {
      name: /now Les Roses, 1 unread elsewhere/,
    }),
  ).toBeOnTheScreen();
});
