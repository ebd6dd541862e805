// The test of every route caps the rest. It has no mail, so it sees these only refuse.
import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '.';
import { issueUnsubscribeLinks } from '../modules/notifications/unsubscribe';
import { countedQueries, mostQueries } from './query-caps';

const server = await startTestServer({ mail: true });
afterAll(() => server.close());

async function callWithinCap(client, name, body?) {
  const queries = await server.queriesOf(() => client.call(name, { body }));
  expect
    .soft(countedQueries(queries).length, name)
    .toBeLessThanOrEqual(mostQueries[name]);
}

it('caps the statements of the routes that take a mailed link', async () => {
  const visitor = server.client();
  const email = 'newcomer@example.org';
  const mailedToken = async to => (await server.mailbox.next(to)).token;
  await callWithinCap(visitor, 'requestLink', { email });
  await callWithinCap(visitor, 'redeemLink', {
    token: await mailedToken(email),
  });
  await callWithinCap(visitor, 'requestLink', { email });
  await callWithinCap(visitor, 'resetPassword', {
    token: await mailedToken(email),
    password: 'lime trees in June',
  });

  const { params, referent } = await server.createCommunity();
  await callWithinCap(referent, 'requestConfirmation');
  await callWithinCap(referent, 'confirmEmail', {
    token: await mailedToken(referent.email),
  });
  const { ctx } = server;
  const links = await ctx.transaction(tx =>
    issueUnsubscribeLinks(ctx, tx, params.communityId, 'notifyHelp', [
      referent.id,
    ]),
  );
  await callWithinCap(visitor, 'unsubscribe', {
    token: links.get(referent.id).split('token=')[1],
  });
});
