import type { ScreenName, TabParams } from '~/common/routes';

/** How far someone has come: no session, a session but no community, or both. */
export type Stage = 'signedOut' | 'newcomer' | 'member';

const stagesByAudience = {
  anyone: ['signedOut', 'newcomer', 'member'],
  visitors: ['signedOut'],
  accounts: ['newcomer', 'member'],
  members: ['member'],
  referents: ['member'],
} satisfies Record<string, Stage[]>;

interface Place {
  path: string;
  audience: keyof typeof stagesByAudience;
}

export const tabPaths: Record<keyof TabParams, string> = {
  Feed: 'feed',
  Help: 'help',
  Info: 'info',
  Messages: 'messages',
};

/** Each screen's URL, and who may open it. */
export const places: Record<ScreenName, Place> = {
  Tabs: { path: '', audience: 'members' },

  Welcome: { path: 'welcome', audience: 'visitors' },
  SignIn: { path: 'sign-in', audience: 'visitors' },
  SignUp: { path: 'sign-up', audience: 'visitors' },
  RequestLink: { path: 'request-link', audience: 'anyone' },
  RedeemLink: { path: 'link', audience: 'anyone' },
  NewPassword: { path: 'password', audience: 'anyone' },
  ConfirmAddress: { path: 'confirm', audience: 'accounts' },
  Settings: { path: 'settings', audience: 'accounts' },
  ChangePassword: { path: 'settings/password', audience: 'accounts' },
  DeleteAccount: { path: 'settings/delete-account', audience: 'accounts' },
  Unsent: { path: 'unsent', audience: 'accounts' },

  Join: { path: 'join', audience: 'accounts' },
  Profile: { path: 'settings/profile', audience: 'members' },
  Handover: { path: 'settings/handover/:communityId', audience: 'members' },

  FeedItem: { path: 'feed/:itemId', audience: 'members' },
  NewsForm: { path: 'feed/write', audience: 'referents' },

  HelpNew: { path: 'help/new', audience: 'members' },
  HelpRequest: { path: 'help/:requestId', audience: 'members' },
  HelpEdit: { path: 'help/:requestId/edit', audience: 'members' },
  Services: { path: 'services', audience: 'members' },

  InfoForm: { path: 'info/edit', audience: 'referents' },
  Document: { path: 'info/documents/:entryId', audience: 'members' },

  Thread: { path: 'messages/:communityId/:userId', audience: 'accounts' },
  PastThreads: { path: 'messages/past', audience: 'accounts' },
  Directory: { path: 'directory', audience: 'members' },
  Neighbour: { path: 'directory/:userId', audience: 'members' },
  Blocked: { path: 'settings/blocked', audience: 'accounts' },
  Skills: { path: 'settings/skills', audience: 'members' },
  Unsubscribe: { path: 'unsubscribe', audience: 'anyone' },

  Alerts: { path: 'alerts', audience: 'members' },
  AlertNew: { path: 'alerts/new', audience: 'members' },
  Alert: { path: 'alerts/:alertId', audience: 'members' },

  Admin: { path: 'admin', audience: 'referents' },
  AdminCodes: { path: 'admin/codes', audience: 'referents' },
  AdminMembers: { path: 'admin/members', audience: 'referents' },
  AdminReports: { path: 'admin/reports', audience: 'referents' },
  Report: { path: 'report/:targetType/:targetId', audience: 'accounts' },
};

/** All that a URL may carry after its `?`. Any other param passes between screens in memory only. */
export const queryParams = [
  'aboutId',
  'aboutType',
  'clientId',
  'community',
  'communityId',
  'entryId',
  'itemId',
  'purpose',
  'section',
];

/** These let someone in, so they go after the `#`, which no server's log sees. They are read after a `?` too. */
export const secretParams = ['code', 'next', 'token'];

export const homes = {
  signedOut: 'Welcome',
  newcomer: 'Join',
  member: 'Tabs',
} as const satisfies Record<Stage, ScreenName>;

export function isOpenTo(name: ScreenName, stage: Stage): boolean {
  const stages: Stage[] = stagesByAudience[places[name].audience];
  return stages.includes(stage);
}
