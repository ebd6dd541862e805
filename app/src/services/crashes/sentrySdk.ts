// A file of its own, so that the web build gives Sentry a chunk by this name.
export { captureException, init } from '@sentry/react-native';
