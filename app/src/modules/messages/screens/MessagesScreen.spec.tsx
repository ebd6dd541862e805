import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  aConversation,
  aMessage,
  aPerson,
  Refusal,
  renderWithServices,
} from '~/testing';
import { messagesSync, messagingOf } from '../service';
import * as drafts from '../hooks/useThreadDraft';
import { MessagesScreen } from './MessagesScreen';

const talkWith = (name: string, hour: number, communityId = 'lilas') =>
  aConversation({
    id: `with-${name}`,
    communityId,
    other: aPerson({ id: name, displayName: name }),
    lastMessageAt: `2026-01-05T${hour}:00:00.000Z`,
    lastSenderId: name,
    lastKind: 'text',
    lastText: `From ${name}`,
  });

const items = [
  talkWith('Ana', 12),
  talkWith('Ben', 11),
  talkWith('Cleo', 10, 'left-behind'),
];
const listed = {
  modules: [messagesSync],
  routes: { listConversations: () => ({ items, nextCursor: null }) },
};

test('an arrival updates its own row and renders no other', async () => {
  const drawn = jest.spyOn(drafts, 'useDraftPreview');
  const { socket } = await renderWithServices(<MessagesScreen />, listed);
  await screen.findByText('From Ben');
  drawn.mockClear();

  act(() => {
    const message = aMessage({
      conversationId: 'with-Ben',
      senderId: 'Ben',
      sentAt: '2026-01-05T13:00:00.000Z',
    });
    socket.emit({ type: 'message', message, lastText: 'Back again' });
    socket.emit({
      type: 'unread',
      conversationId: 'with-Ben',
      communityId: 'lilas',
      count: 1,
    });
  });

  expect(
    await screen.findByRole('button', { name: /^Ben, 1 unread, Back again/ }),
  ).toBeOnTheScreen();
  expect(drawn.mock.calls.map(([peer]) => peer.userId)).not.toContain('Ana');
});

test('an arrival stores its own conversation again, and nothing else', async () => {
  const { socket, services } = await renderWithServices(<MessagesScreen />, {
    ...listed,
    routes: {
      ...listed.routes,
      listMessages: () => ({
        items: [],
        nextCursor: null,
        since: '2026-01-05T12:00:00.000Z',
      }),
    },
  });
  await screen.findByText('From Ben');
  const { cache } = services.storage;
  act(() => services.queryClient.setQueryData(['other'], 'kept'));
  await waitFor(async () =>
    expect(await cache.get('query/["other"]')).not.toBeNull(),
  );
  await waitFor(async () =>
    expect(await cache.get('conversationsListed')).not.toBeNull(),
  );
  const set = jest.spyOn(cache, 'set');

  act(() => {
    const message = aMessage({
      conversationId: 'with-Ben',
      senderId: 'Ben',
      sentAt: '2026-01-05T13:00:00.000Z',
    });
    socket.emit({ type: 'message', message, lastText: 'Back again' });
  });

  await waitFor(() => expect(set).toHaveBeenCalled());
  expect(new Set(set.mock.calls.map(([key]) => key))).toEqual(
    new Set([
      'conversation/with-Ben',
      'thread/with-Ben',
      'threadStamp/with-Ben',
    ]),
  );
});

test('threads of a community that you left are kept apart', async () => {
  const { navigations } = await renderWithServices(<MessagesScreen />, listed);

  fireEvent.press(await screen.findByText('Past conversations'));

  expect(screen.queryByText('Cleo')).toBeNull();
  expect(navigations).toMatchObject([{ payload: { name: 'PastThreads' } }]);
});

test('a first message that is still on the device has a row', async () => {
  const { services, setOnline } = await renderWithServices(<MessagesScreen />, {
    modules: [messagesSync],
  });
  await screen.findByText('No messages yet.');
  act(() => setOnline(false));

  await act(() =>
    messagingOf(services).send({
      communityId: 'lilas',
      userId: 'dan',
      recipientName: 'Dan',
      text: 'Hello',
    }),
  );

  expect(
    screen.getByRole('button', { name: /^Dan, You: Hello, sending/ }),
  ).toBeOnTheScreen();
});

test('a list that failed to load says so, and loads on Retry', async () => {
  const listConversations = () => Promise.reject(new Refusal('internal'));
  const { api } = await renderWithServices(<MessagesScreen />, {
    ...listed,
    routes: { listConversations },
  });
  const retry = await screen.findByRole('button', { name: 'Retry' });

  api.answer(listed.routes);
  fireEvent.press(retry);

  expect(await screen.findByText('From Ana')).toBeOnTheScreen();
});
