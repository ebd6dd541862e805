import {
  TestChat,
  type TestCommunity,
  type TestPerson,
  type TestSocket,
} from '../../../server/src/testing';
import { withId } from '../../../server/src/testing/security/building';
import { planted } from '../../../server/src/testing/security/secrets';

export interface Plant {
  /** Hidden from the directory. Theirs are the unit, the private message and the address. */
  hidden: TestPerson;
  /** Stays open, to hear what the journey makes the server tell a neighbour. */
  socket: TestSocket;
}

/** Adds a hidden member, and a door code and a private message by someone who has since deleted their account. */
export async function plantSecrets(community: TestCommunity): Promise<Plant> {
  const hidden = await community.addMember('Planted Neighbour', {
    email: 'planted@example.org',
    directoryVisible: false,
    unitLabel: planted.hiddenUnit,
  });
  const leaver = await community.addMember(planted.deletedName, {
    role: 'referent',
  });
  await leaver.call('createInfo', {
    params: community.params,
    body: withId({
      section: 'codes',
      title: 'Cellar',
      body: planted.doorCode,
    } as const),
  });
  const chat = await TestChat.open(community.id, leaver, hidden);
  await chat.say(`${planted.privateMessage} ${planted.doorCode}`);
  await leaver.call('deleteMe');
  return { hidden, socket: await hidden.connect() };
}
