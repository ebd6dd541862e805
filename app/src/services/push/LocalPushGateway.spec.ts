import type { PushNotification } from '@doorstep/contract';
import { createWorld } from '~/testing/fakeWorld';
import { startServices } from '~/testing/startServices';
import type { NotificationPermission } from '../device/types';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const notification: PushNotification = {
  id: 'n',
  kind: 'alert',
  communityId: 'lilas',
  targetId: 'a',
  path: '/alerts/a',
  title: 'Les Lilas',
  body: 'Lift',
  priority: 'high',
};

async function start(permission: NotificationPermission, answer = permission) {
  const notifications = {
    permission: async () => permission,
    ask: jest.fn(async () => answer),
    show: jest.fn(),
    onTap: () => () => {},
    dismissAll: jest.fn(),
  };
  const world = await createWorld({ device: { notifications } });
  const app = await startServices(world);
  return { world, app, notifications, push: app.current.get().push };
}

test('stores its token on the server, once', async () => {
  const { world, app, push } = await start('granted');
  await app.session.refresh();
  expect([await push.register()]).toEqual(world.api.user.pushTokens);
  expect(world.api.callsTo('setPushToken')).toHaveLength(1);
});

test('never prompts by itself, and gives no token when refused', async () => {
  const { world, push, notifications } = await start('unknown', 'refused');
  expect(notifications.ask).not.toHaveBeenCalled();
  expect(await push.register()).toBeNull();
  expect(push.permission.get()).toBe('refused');
  expect(world.api.user.pushTokens).toEqual([]);
});

test('hands on frames and tests, and involves the system only from the background', async () => {
  const { world, app, push, notifications } = await start('granted');
  const handler = jest.fn();
  push.onReceive(handler);
  push.fireTest(notification);
  expect(notifications.show).not.toHaveBeenCalled();

  world.device.isInForeground.set(false);
  world.socket.emit({ type: 'push', notification });
  expect(handler.mock.calls).toEqual([[notification], [notification]]);
  expect(notifications.show).toHaveBeenCalledWith(notification);

  await app.session.signOut();
  expect(notifications.dismissAll).toHaveBeenCalled();
});
