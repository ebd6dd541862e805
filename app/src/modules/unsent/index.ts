export { UnsentBanner } from './components/UnsentBanner';
export { UnsentScreen } from './screens/UnsentScreen';
