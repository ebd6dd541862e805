import type { DirectoryEntry } from '@doorstep/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aResidence, renderWithServices, type FakeRoutes } from '~/testing';
import { directorySync } from '../service/directorySync';
import { DirectoryScreen } from './DirectoryScreen';

const anEntry = (
  displayName: string,
  overrides: Partial<DirectoryEntry> = {},
): DirectoryEntry => ({
  userId: displayName,
  displayName,
  photoUrl: null,
  unitLabel: null,
  role: 'member',
  skills: [],
  ...overrides,
});
const helene = anEntry('Hélène', { unitLabel: '4B', skills: ['Plumbing'] });
const rita = anEntry('Rita', { role: 'referent' });

const listDirectory: FakeRoutes['listDirectory'] = ({ query }) => ({
  items: query.q ? [] : query.role ? [rita] : [helene, rita],
  nextCursor: null,
});
const options = { modules: [directorySync], routes: { listDirectory } };

test('a row gives name, role, unit and skills, and opens the profile', async () => {
  const { navigations } = await renderWithServices(
    <DirectoryScreen />,
    options,
  );

  fireEvent.press(
    await screen.findByRole('button', { name: 'Hélène, 4B · Plumbing' }),
  );

  expect(
    screen.getByRole('button', { name: 'Rita, Referent' }),
  ).toBeOnTheScreen();
  expect(navigations).toMatchObject([
    { payload: { name: 'Neighbour', params: { userId: 'Hélène' } } },
  ]);
});

test('the filter and what is typed go to the server', async () => {
  const { api } = await renderWithServices(<DirectoryScreen />, options);
  await screen.findByText('Hélène');

  fireEvent.press(screen.getByRole('radio', { name: 'Referents' }));
  await waitFor(() =>
    expect(screen.queryByText('Hélène')).not.toBeOnTheScreen(),
  );
  fireEvent.changeText(screen.getByRole('searchbox'), ' zo ');

  expect(await screen.findByText('No neighbour found.')).toBeOnTheScreen();
  expect(api.callsTo('listDirectory').at(-1)?.query).toMatchObject({
    q: 'zo',
    role: 'referent',
  });
});

test('offline, what was loaded is searched on the device', async () => {
  const { setOnline } = await renderWithServices(<DirectoryScreen />, options);
  await screen.findByText('Rita');
  act(() => setOnline(false));

  fireEvent.changeText(screen.getByRole('searchbox'), 'helene plumb');

  await waitFor(() => expect(screen.queryByText('Rita')).not.toBeOnTheScreen());
  expect(await screen.findByText('Hélène')).toBeOnTheScreen();
});

test('someone who hides leaves the list at once', async () => {
  const { api, socket } = await renderWithServices(
    <DirectoryScreen />,
    options,
  );
  await screen.findByText('Hélène');

  api.answer({ listDirectory: () => ({ items: [rita], nextCursor: null }) });
  act(() =>
    socket.emit({ type: 'changed', topic: 'directory', communityId: 'lilas' }),
  );

  await waitFor(() =>
    expect(screen.queryByText('Hélène')).not.toBeOnTheScreen(),
  );
});

test('a hidden member is told why they are not listed', async () => {
  const memberships = [aResidence({ membership: { directoryVisible: false } })];
  await renderWithServices(<DirectoryScreen />, { ...options, memberships });

  expect(
    await screen.findByText(/^You are hidden from the directory/),
  ).toBeOnTheScreen();
});
