import { screen } from '@testing-library/react-native';
import { renderWithServices } from '~/testing';
import { AdminButton } from './AdminButton';

test('says how many reports wait', async () => {
  await renderWithServices(<AdminButton />, {
    routes: {
      listReports: () => ({
        items: [{ id: 'a' }, { id: 'b' }],
        nextCursor: null,
      }),
    },
  });
  expect(
    await screen.findByRole('button', { name: 'Admin, 2 to review' }),
  ).toBeOnTheScreen();
});
