export { DAY, HOUR, MINUTE, SECOND } from '../platform/clock';
export { TestChat } from './chat';
export { CallFailure, TestClient, uploadForm } from './client';
export { createTestDatabase, postgresUrl } from './database';
export { Mailbox } from './mailbox';
export { makePdf, makePhoto, type TestCommunity, TestPerson } from './makers';
export { startTestServer, TestServer, type TestServerOptions } from './server';
export { TestSocket } from './socket';
export { dumpDatabase } from './dump';
