import type { Conversation, Message } from '@doorstep/contract';
import { useNavigation } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { directorySync } from '~/modules/directory';
import {
  aConversation,
  aMessage,
  aPerson,
  renderWithServices,
} from '~/testing';
import * as bubble from '../components/Bubble';
import { messagesSync } from '../service';
import { ThreadScreen } from './ThreadScreen';

const at = (minute: number) =>
  new Date(Date.UTC(2026, 0, 5, 12, minute)).toISOString();
const said = (minute: number, overrides: Partial<Message> = {}) =>
  aMessage({
    id: `m${minute}`,
    text: `Text ${minute}`,
    sentAt: at(minute),
    ...overrides,
  });
const arriving = () =>
  said(0, {
    id: 'new',
    text: 'Just now',
    sentAt: new Date(Date.now() + 60_000).toISOString(),
  });

function Subject({ params }: { params: object }) {
  const route = {
    key: 'thread',
    name: 'Thread',
    params: { communityId: 'lilas', userId: 'neighbour', ...params },
  } as const;
  return <ThreadScreen route={route} navigation={useNavigation()} />;
}

async function openThread(
  messages: Message[],
  overrides: Partial<Conversation> = {},
  params = {},
) {
  const last = messages.at(-1)?.sentAt ?? null;
  const conversation = aConversation({
    lastMessageAt: last,
    changedAt: last,
    readUpTo: last,
    ...overrides,
  });
  const world = await renderWithServices(<Subject params={params} />, {
    modules: [messagesSync, directorySync],
    routes: {
      listConversations: () => ({
        items: last ? [conversation] : [],
        nextCursor: null,
      }),
      openConversation: () => conversation,
      listMessages: () => ({
        items: messages,
        nextCursor: null,
        since: last ?? at(0),
      }),
      markConversationRead: ({ body }) => ({
        ...conversation,
        readUpTo: body.upTo,
        unread: { me: 0 },
      }),
    },
  });
  await screen.findByText(messages[0]?.text ?? /^Say hello/);
  return {
    ...world,
    marks: () =>
      world.api.callsTo('markConversationRead').map(({ body }) => body.upTo),
  };
}

async function send(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Send' })),
  );
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a message written offline shows "sending" until it is confirmed', async () => {
  const { setOnline } = await openThread([said(1)]);
  act(() => setOnline(false));

  await send('On my way');
  expect(await screen.findByText('sending')).toBeOnTheScreen();
  act(() => setOnline(true));

  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  expect(screen.getAllByText('On my way')).toHaveLength(1);
  expect(screen.queryByText('sending')).toBeNull();
});

test('a refused message keeps its text, and goes on Retry', async () => {
  const { socket } = await openThread([said(1)]);
  const confirm = socket.onSend;
  socket.onSend = ({ clientId }) => ({
    type: 'refused',
    clientId,
    code: 'person_unavailable',
    message: 'This person is unavailable.',
  });

  await send('Hello?');
  expect(
    await screen.findByText('This person is unavailable.'),
  ).toBeOnTheScreen();
  socket.onSend = confirm;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  expect(screen.getByText('Hello?')).toBeOnTheScreen();
});

test('the marker stays above what was missed once that is read, and counts no later arrival', async () => {
  const { socket, marks } = await openThread([said(1), said(2), said(3)], {
    readUpTo: at(1),
    unread: { me: 2 },
  });
  await waitFor(() => expect(marks()).toEqual([at(3)]));

  act(() => socket.emit({ type: 'message', message: arriving() }));

  await waitFor(() => expect(marks()).toHaveLength(2));
  expect(screen.getByText('2 unread messages')).toBeOnTheScreen();
});

test('nothing is marked as read while the app is in the background', async () => {
  const { socket, device, marks } = await openThread([said(1)]);
  const message = arriving();
  jest.useFakeTimers({ advanceTimers: true });
  act(() => device.isInForeground.set(false));

  act(() => socket.emit({ type: 'message', message }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByText('Just now')).toBeOnTheScreen();
  expect(marks()).toEqual([]);

  act(() => device.isInForeground.set(true));
  await waitFor(() => expect(marks()).toEqual([message.sentAt]));
  expect(screen.getByText('1 unread message')).toBeOnTheScreen();
});

test('neither an arrival nor typing renders the other rows again', async () => {
  const drawn = jest.spyOn(bubble, 'Bubble');
  const { socket, marks } = await openThread(
    [1, 2, 3, 4, 5].map(minute => said(minute)),
  );
  drawn.mockClear();

  act(() => socket.emit({ type: 'message', message: arriving() }));
  await waitFor(() => expect(marks()).toHaveLength(1));
  fireEvent.changeText(screen.getByLabelText('Message'), 'Typing');

  expect(
    drawn.mock.calls.map(([{ entry }]) => (entry as Message).text),
  ).toEqual(['Just now']);
});

test('a first message carries the post that it is about', async () => {
  const { socket, api } = await openThread(
    [],
    {},
    {
      name: 'Hugo',
      aboutType: 'help',
      aboutId: 'ladder',
      aboutText: 'A ladder?',
    },
  );
  expect(screen.getByText('A ladder?')).toBeOnTheScreen();
  expect(api.callsTo('openConversation')).toEqual([]);

  await send('I have one');

  await screen.findByLabelText('Sent');
  expect(socket.received).toContainEqual(
    expect.objectContaining({
      text: 'I have one',
      about: { type: 'help', id: 'ladder' },
    }),
  );
});

test.each([
  [{ readOnly: 'not_a_member' }, /^You are no longer in Les Lilas/],
  [{ readOnly: 'person_left' }, /^Hélène Petit is no longer in the community/],
  [
    { readOnly: 'person_left', other: aPerson({ deleted: true }) },
    /deleted their account/,
  ],
  [{ readOnly: 'person_blocked' }, /^You blocked Hélène Petit/],
  [{ readOnly: 'person_unavailable' }, 'Hélène Petit is unavailable.'],
] as const)('a read-only thread says why: %#', async (overrides, reason) => {
  await openThread([said(1)], overrides);

  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});
