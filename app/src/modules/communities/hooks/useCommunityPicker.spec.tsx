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

test('lists communities by name, whatever the order they were joined in', async () => {
  const memberships = [
    'Villa Rose',
    '12 rue Haute',
    'Émeraude',
    '2 rue Haute',
  ].map(name => aResidence({ community: { id: name, name } }));
  await renderWithServices(<Header />, { memberships });
  await userEvent.press(screen.getByRole('button', { name: /^Switch/ }));
  const names = screen
    .getAllByRole('button', { name: /^(\d|Émeraude|Villa Rose, current)/ })
    .map(row => row.props['aria-label'] ?? row.props.accessibilityLabel);
  expect(names).toEqual([
    '2 rue Haute',
    '12 rue Haute',
    'Émeraude',
    'Villa Rose, current',
  ]);
});
