export { FAKE_TOKEN, Refusal, type FakeRoutes } from './FakeApi';
export * from './records';
export { renderWithServices } from './renderWithServices';
export * from './helpRecords';
