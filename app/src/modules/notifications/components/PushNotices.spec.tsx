import type { PushNotification } from '@doorstep/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithServices } from '~/testing';
import { useQuietAbout } from '../hooks/useQuietAbout';
import { PushNotices } from './PushNotices';

function Subject({ onOpen }: { onOpen: (path: string) => void }) {
  useQuietAbout('on-screen');
  return <PushNotices onOpen={onOpen} />;
}

async function listen() {
  const onOpen = jest.fn();
  const { socket } = await renderWithServices(<Subject onOpen={onOpen} />);
  function push(
    kind: PushNotification['kind'],
    targetId: string,
    body: string,
  ) {
    const notification = {
      id: body,
      kind,
      targetId,
      body,
      communityId: 'lilas',
      path: `/${targetId}`,
      title: 'Les Lilas',
      priority: 'normal',
    } as const;
    act(() => socket.emit({ type: 'push', notification }));
  }
  return { onOpen, push };
}

test('a notice opens its item, and none shows for what is on screen', async () => {
  const { onOpen, push } = await listen();

  push('message', 'elsewhere', 'From Ana');
  push('message', 'on-screen', 'From Ben');
  fireEvent.press(screen.getByText('From Ana'));

  expect(onOpen).toHaveBeenCalledWith('/elsewhere');
  expect(screen.queryByText('From Ben')).toBeNull();
});

test('no later notice pushes an alert away, and each alert waits its turn', async () => {
  const { onOpen, push } = await listen();

  push('alert', 'leak', 'Water leak');
  push('alert', 'lift', 'Lift');
  push('message', 'thread', 'From Ana');
  expect(screen.getByText('and 1 more alert')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
  fireEvent.press(screen.getByText('Water leak'));

  expect(onOpen.mock.calls).toEqual([['/leak']]);
  expect(screen.queryByText('Water leak')).toBeNull();
});

test('an alert that is waiting shows its new status', async () => {
  const { push } = await listen();

  push('alert', 'leak', 'Water leak');
  push('alert_status', 'leak', 'Resolved: water leak');

  expect(
    screen.getByRole('button', { name: /^Open the alert.*Resolved/ }),
  ).toBeOnTheScreen();
});
