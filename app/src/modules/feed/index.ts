export { FeedItemScreen } from './screens/FeedItemScreen';
export { FeedScreen } from './screens/FeedScreen';
export { NewsFormScreen } from './screens/NewsFormScreen';
export { feedSync } from './service/feedSync';
