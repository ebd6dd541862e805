export { ServicesScreen } from './screens/ServicesScreen';
export { servicesSync } from './service/servicesSync';
