import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aUser, renderWithServices } from '~/testing';
import { ReachBanners } from './ReachBanners';

test('a refusal of the permission says that alerts will not arrive', async () => {
  const notifications = {
    permission: async () => 'unknown' as const,
    ask: async () => 'refused' as const,
    show() {},
    onTap: () => () => {},
    dismissAll() {},
  };
  await renderWithServices(<ReachBanners />, { device: { notifications } });

  fireEvent.press(await screen.findByRole('button', { name: 'Turn on' }));

  expect(
    await screen.findByText(/alerts will not reach you/),
  ).toBeOnTheScreen();
});

test('an unconfirmed address leads to its confirmation', async () => {
  const { navigations } = await renderWithServices(<ReachBanners />, {
    user: aUser({ emailConfirmed: false }),
  });

  fireEvent.press(await screen.findByText(/Confirm your e-mail address/));

  expect(navigations).toMatchObject([{ payload: { name: 'ConfirmAddress' } }]);
});

test('a server without mail says so until that is put away', async () => {
  await renderWithServices(<ReachBanners />, {
    routes: { getAuthOptions: () => ({ mail: false, demo: false }) },
  });
  await screen.findByText(/this server sends no e-mail/);

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  await waitFor(() =>
    expect(screen.queryByText(/^Alerts reach you/)).toBeNull(),
  );
});
