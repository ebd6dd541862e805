import { fill, see, tap, type Step } from './controls';
import type { Building } from './visit';

export type Viewer = 'visitor' | 'newcomer' | 'member' | 'referent';

/** Records of the sample building that the paths name. */
export interface Landmarks {
  communityId: string;
  code: string;
  neighbourId: string;
  /** A neighbour with whom the member has no conversation. */
  strangerId: string;
  requestId: string;
  ownRequestId: string;
  itemId: string;
  documentId: string;
  alertId: string;
}

export interface Stop {
  name: string;
  viewer: Viewer;
  /** `:name` is filled from the landmarks. */
  path: string;
  /** Changes the building before the screen opens. */
  prepare?: (building: Building) => Promise<unknown>;
  /** Bring the screen into the state to look at. */
  steps?: Step[];
  /** Lists are also shown empty, failing and offline. */
  isList?: boolean;
}

export function stopsOf(
  viewer: Viewer,
  stops: Record<string, string | Omit<Stop, 'name' | 'viewer'>>,
): Stop[] {
  return Object.entries(stops).map(([name, stop]) => ({
    name,
    viewer,
    ...(typeof stop === 'string' ? { path: stop } : stop),
  }));
}

const list = (path: string) => ({ path, isList: true });
const pressing = (path: string, key: string) => ({ path, steps: [tap(key)] });
const askForCode = [
  fill('accounts:fields.email', 'ana@example.org'),
  tap('accounts:link.send'),
  see('accounts:mail.title'),
];

/** Every screen of the app, and the states worth seeing. */
export const stops: Stop[] = [
  ...stopsOf('visitor', {
    welcome: '/welcome',
    'sign-in': '/sign-in',
    'sign-in-errors': pressing('/sign-in', 'accounts:signIn.action'),
    'sign-up': '/sign-up',
    'request-link': '/request-link',
    'mailed-code': { path: '/request-link', steps: askForCode },
    link: '/link?token=sample',
    'new-password': '/password?token=sample',
    unsubscribe: '/unsubscribe?token=sample',
  }),
  ...stopsOf('newcomer', {
    join: '/join',
    'join-profile': '/join?code=:code',
    'past-threads': '/messages/past',
    'confirm-address': '/confirm',
  }),
  ...stopsOf('member', {
    feed: list('/feed'),
    'feed-item': '/feed/:itemId',
    picker: pressing('/feed', 'communities:picker.open'),
    help: list('/help'),
    'help-ask': '/help/new',
    'help-request': '/help/:requestId',
    'help-own-request': '/help/:ownRequestId',
    'help-edit': '/help/:ownRequestId/edit',
    services: list('/services'),
    info: list('/info'),
    document: '/info/documents/:documentId',
    messages: list('/messages'),
    thread: '/messages/:communityId/:neighbourId',
    directory: list('/directory'),
    neighbour: '/directory/:neighbourId',
    alerts: list('/alerts'),
    'alert-raise': '/alerts/new',
    alert: '/alerts/:alertId',
    report: '/report/help/:requestId',
    settings: '/settings',
    'sign-out': pressing('/settings', 'accounts:signOut.action'),
    profile: '/settings/profile',
    password: '/settings/password',
    skills: '/settings/skills',
    'unsent-empty': '/unsent',
    unsent: {
      path: '/messages/:communityId/nobody',
      steps: [
        fill('messages:thread.composer', 'Is this your parcel in the hall?'),
        tap('common:send'),
        see('messages:state.refused'),
        page => page.goto('/unsent'),
        see('unsent:copy'),
      ],
    },
    blocked: '/settings/blocked',
  }),
  ...stopsOf('referent', {
    'referent-feed': '/feed',
    'news-form': '/feed/write',
    'referent-info': list('/info'),
    'info-form': '/info/edit',
    'referent-alert': '/alerts/:alertId',
    admin: '/admin',
    'admin-codes': list('/admin/codes'),
    'admin-members': list('/admin/members'),
    'admin-reports': list('/admin/reports'),
    handover: '/settings/handover/:communityId',
    'delete-account': '/settings/delete-account',
  }),
];
