import type { ChangeTopic, ServerFrame } from '@doorstep/contract';
import type { TestSocket } from '../socket';
import type { Building } from './building';
import { accounts, except, former, members, type Role } from './roles';
import { leaksIn } from './secrets';

const talkers: Role[] = ['author', 'hidden', ...former];

/** Who may ever be sent each frame. A new type of frame fails the type check until it is here. */
const hearers: Record<ServerFrame['type'], Role[]> = {
  ready: accounts,
  pong: accounts,
  refused: accounts,
  changed: accounts,
  message: talkers,
  unread: talkers,
  conversation: [...members, ...former],
  alert: members,
  help: members,
  push: members,
};

/** Who may hear that something changed in this building. */
const topicHearers: Record<ChangeTopic, Role[]> = {
  me: accounts,
  blocks: accounts,
  conversations: [...members, ...former],
  communities: [...members, ...former],
  directory: members,
  helpActivity: members,
  feed: members,
  info: members,
  services: members,
  reports: ['referent'],
};

function faultsOf(
  frame: ServerFrame,
  role: Role,
  { people, home }: Building,
): string[] {
  const { email } = people[role];
  const faults = leaksIn(
    JSON.stringify(frame),
    `${frame.type} frame`,
    role,
    email,
  );
  if (frame.type === 'message')
    faults.push(
      ...leaksIn(
        JSON.stringify([frame.lastText, frame.message.about]),
        'lastText',
        role,
      ),
    );
  const allowed =
    frame.type === 'changed' && frame.communityId === home.id
      ? topicHearers[frame.topic]
      : hearers[frame.type];
  if (!allowed.includes(role))
    faults.push(`${role} was sent ${JSON.stringify(frame)}`);
  return faults;
}

export interface Listening {
  sockets: Map<Role, TestSocket>;
  /** Closes the sockets, and lists all that any was sent against the rules. */
  faults(): Promise<string[]>;
}

/** Opens a socket for everyone who has an account. */
export async function listenAsEveryone(building: Building): Promise<Listening> {
  const sockets = new Map<Role, TestSocket>();
  for (const role of except(accounts, 'removedAuthor'))
    sockets.set(role, await building.people[role].connect());
  return {
    sockets,
    async faults() {
      const faults: string[] = [];
      for (const [role, socket] of sockets) {
        // Signing out closes a socket, which then answers no ping.
        await Promise.race([socket.closed, socket.settle().catch(() => {})]);
        await socket.close();
        faults.push(
          ...socket.frames.flatMap(frame => faultsOf(frame, role, building)),
        );
      }
      return faults;
    },
  };
}
