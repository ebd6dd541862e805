export { useUnreadByCommunity, useUnreadHere } from './hooks/useUnread';
export { MessagesScreen } from './screens/MessagesScreen';
export { PastThreadsScreen } from './screens/PastThreadsScreen';
export { ThreadScreen } from './screens/ThreadScreen';
export { messagesSync } from './service';
