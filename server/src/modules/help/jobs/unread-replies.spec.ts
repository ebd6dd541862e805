import { expect, onTestFinished, test } from 'vitest';
import { MINUTE, startTestServer } from '../../../testing';
import { ask, reply } from '../../../testing/help';

test('a French mail names a deleted account in French', async () => {
  const server = await startTestServer({ mail: true });
  onTestFinished(() => server.close());
  const home = await server.createCommunity();
  const ana = await home.addMember('Ana', { language: 'fr' });
  const ben = await home.addMember('Ben');
  await reply(ben, await ask(ana, home, 'Une échelle'), 'Oui');
  await ben.call('deleteMe');

  server.clock.advance(11 * MINUTE);
  await server.runJobs();
  expect((await server.mailbox.next(ana.email)).text).toContain(
    'Ancien résident',
  );
});
