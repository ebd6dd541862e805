import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing';
const server = await startTestServer({ mail: true });
afterAll(() => server.close());
test('health answers', async () => {
  await (await server.createCommunity()).addMember('A', { skills: ['x'] });
  await server.restart();
  await server.runJobs();
  expect(await server.client().call('getHealth')).toEqual({ status: 'ok' });
  expect((await server.client().call('getOpenApi')).openapi).toBe('3.1.0');
});
