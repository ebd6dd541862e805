import { useQuery } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Text, TextInput } from 'react-native';
import { aPerson, renderWithServices } from '~/testing';
import {
  useActiveCommunity,
  useDraft,
  useIsOffline,
  useMe,
  useServices,
} from '.';

function Greeting() {
  const { api } = useServices();
  const { community } = useActiveCommunity();
  const blocks = useQuery({
    queryKey: ['blocks'],
    queryFn: () => api.call('listBlocks'),
  });
  return (
    <>
      <Text>{`${useMe().displayName} of ${community.name}`}</Text>
      <Text>{blocks.data?.items[0]?.displayName}</Text>
      {useIsOffline() && <Text>offline</Text>}
    </>
  );
}

const blocking = (displayName: string) => ({
  listBlocks: () => ({ items: [aPerson({ displayName })], nextCursor: null }),
});

test('a screen keeps its data offline, and is refreshed on reconnecting', async () => {
  const { api, setOnline } = await renderWithServices(<Greeting />, {
    routes: blocking('Before'),
  });
  expect(screen.getByText('Alex Martin of Les Lilas')).toBeVisible();
  await screen.findByText('Before');

  await act(async () => setOnline(false));
  expect(screen.getByText('offline')).toBeVisible();
  expect(screen.getByText('Before')).toBeVisible();

  api.answer(blocking('After'));
  await act(async () => setOnline(true));
  await screen.findByText('After');
  expect(screen.queryByText('offline')).toBeNull();
});

test('a screen that is still shown at sign-out does not crash', async () => {
  const { services } = await renderWithServices(<Greeting />);
  await act(() => services.session.signOut());
  expect(screen.getByText('Alex Martin of Les Lilas')).toBeVisible();
});

function Notes() {
  const [to, setTo] = useDraft(['to'], 'A');
  const [text, setText] = useDraft(['note', to], '');
  return (
    <>
      <TextInput aria-label="to" value={to} onChangeText={setTo} />
      <TextInput aria-label="text" value={text} onChangeText={setText} />
    </>
  );
}

test('a draft stays with its own thread', async () => {
  const { services } = await renderWithServices(<Notes />);
  await userEvent.type(screen.getByLabelText('text'), 'for A');

  await act(async () => services.drafts.set(['to'], 'B'));
  expect(screen.getByLabelText('text')).toHaveDisplayValue('');
  await act(async () => services.drafts.set(['to'], 'A'));
  expect(screen.getByLabelText('text')).toHaveDisplayValue('for A');
});
