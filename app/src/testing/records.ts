import type {
  Community,
  Conversation,
  Membership,
  Message,
  Person,
  Residence,
  User,
} from '@doorstep/contract';

const createdAt = '2026-01-05T09:00:00.000Z';

export const aUser = (overrides: Partial<User> = {}): User => ({
  id: 'me',
  email: 'me@example.org',
  emailConfirmed: true,
  hasPassword: true,
  displayName: 'Alex Martin',
  photoUrl: null,
  language: 'en',
  pushTokens: [],
  createdAt,
  ...overrides,
});

export const aPerson = (overrides: Partial<Person> = {}): Person => ({
  id: 'neighbour',
  displayName: 'Hélène Petit',
  photoUrl: null,
  deleted: false,
  ...overrides,
});

export function aResidence(
  overrides: {
    community?: Partial<Community>;
    membership?: Partial<Membership>;
  } = {},
): Residence {
  const community: Community = {
    id: 'lilas',
    name: 'Les Lilas',
    type: 'coownership',
    city: 'Lyon',
    neighbourhood: 'Croix-Rousse',
    country: 'FR',
    timeZone: 'Europe/Paris',
    emergencyNumber: '112',
    memberCount: 3,
    referentCount: 1,
    createdAt,
    ...overrides.community,
  };
  const membership: Membership = {
    userId: 'me',
    communityId: community.id,
    role: 'member',
    unitLabel: '4B',
    directoryVisible: true,
    status: 'active',
    joinedAt: createdAt,
    removedAt: null,
    left: false,
    skills: [],
    notifyHelp: true,
    notifyNews: true,
    notifyMessages: true,
    ...overrides.membership,
  };
  return { community, membership };
}

export const aConversation = (
  overrides: Partial<Conversation> = {},
): Conversation => ({
  id: 'conversation',
  communityId: 'lilas',
  communityName: 'Les Lilas',
  memberIds: ['me', overrides.other?.id ?? 'neighbour'],
  other: aPerson(),
  lastMessageAt: null,
  changedAt: overrides.lastMessageAt ?? null,
  lastSenderId: null,
  lastKind: null,
  lastText: '',
  unread: { me: 0 },
  readUpTo: null,
  muted: false,
  readOnly: null,
  ...overrides,
});

export const aMessage = (overrides: Partial<Message> = {}): Message => ({
  id: 'message',
  conversationId: 'conversation',
  senderId: 'neighbour',
  clientId: `client-${overrides.id ?? 'message'}`,
  text: 'Hello',
  imageUrl: null,
  about: null,
  removed: null,
  sentAt: createdAt,
  changedAt: overrides.sentAt ?? createdAt,
  ...overrides,
});
