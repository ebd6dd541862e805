import type { Residence, User } from '@doorstep/contract';
import type { Device } from '~/services/core';
import { TokenVault } from '~/services/session/TokenVault';
import { EchoSocket } from './EchoSocket';
import { FAKE_TOKEN, FakeApi, type FakeRoutes } from './FakeApi';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { aResidence, aUser } from './records';

export interface WorldOptions {
  routes?: FakeRoutes;
  user?: User;
  memberships?: Residence[];
  signedIn?: boolean;
  device?: Partial<Device>;
}

export interface FakeWorld {
  api: FakeApi;
  socket: EchoSocket;
  device: FakeDevice;
  /** Airplane mode, off and on. */
  setOnline(isOnline: boolean): void;
}

/** A device and the stand-ins that it talks to. */
export async function createWorld({
  routes = {},
  user = aUser(),
  memberships = [aResidence()],
  signedIn = true,
  device: parts,
}: WorldOptions = {}): Promise<FakeWorld> {
  const api = new FakeApi(user, memberships);
  api.answer(routes);
  const socket = new EchoSocket(user.id);
  const device = createFakeDevice({
    httpAdapter: api.adapter,
    openSocket: socket.open,
    ...parts,
  });
  if (signedIn) {
    const vault = new TokenVault(device.secrets);
    await vault.store({ token: FAKE_TOKEN, userId: user.id });
  }
  return {
    api,
    socket,
    device,
    setOnline(isOnline) {
      api.isReachable = socket.isReachable = isOnline;
      device.hasNetwork.set(isOnline);
    },
  };
}
