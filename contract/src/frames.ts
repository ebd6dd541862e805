import type { ErrorBody } from './errors';
import type { Alert } from './features/alerts';
import type { HelpRequest } from './features/help';
import type {
  Conversation,
  Message,
  MessageInput,
  UnreadCount,
} from './features/messages';
import type { PushNotification } from './features/notifications';
import type { Language } from './languages';
import { apiPrefix } from './routes';

export const socketPath = `${apiPrefix}/socket`;

/** The reasons for which the server closes a socket. */
export const closeCodes = {
  /** The session is dead: the socket's 401. */
  unauthenticated: 4401,
  /** No hello, a frame that cannot be read, a flood, or a client that stopped reading. */
  misbehaving: 4400,
  /** Events may have been missed, or the server is stopping: reconnect and catch up. */
  restart: 1012,
} as const;

export type ClientFrame =
  | { type: 'hello'; token: string; language?: Language }
  | ({ type: 'send' } & MessageInput)
  | { type: 'ping' };

/** What a `changed` frame tells the app to fetch again. */
export type ChangeTopic =
  | 'me'
  | 'communities'
  | 'directory'
  | 'blocks'
  | 'conversations'
  | 'helpActivity'
  | 'feed'
  | 'info'
  | 'services'
  | 'reports';

export type ServerFrame =
  | { type: 'ready' }
  | { type: 'pong' }
  /** A new message comes with the masked `lastText` for the conversation's row. */
  | { type: 'message'; message: Message; lastText?: string }
  | ({ type: 'unread' } & UnreadCount)
  | { type: 'conversation'; conversation: Conversation }
  | { type: 'alert'; alert: Alert }
  /** A request, or one of its replies, was added, changed or deleted. */
  | { type: 'help'; request: HelpRequest }
  | { type: 'push'; notification: PushNotification }
  | { type: 'changed'; topic: ChangeTopic; communityId?: string; id?: string }
  | ({ type: 'refused'; clientId: string } & ErrorBody);

export type ServerFrameOf<Type extends ServerFrame['type']> = Extract<
  ServerFrame,
  { type: Type }
>;
