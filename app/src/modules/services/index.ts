export { ServicesScreen } from './screens/ServicesScreen';
