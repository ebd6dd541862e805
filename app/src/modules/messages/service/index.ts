export { messagesSync } from './messagesSync';
export { messagingOf, unreadOf, type Messaging } from './Messaging';
export { sendMessage } from './outboxKinds';
export type { OutgoingMessage, Peer, ThreadView } from './types';
