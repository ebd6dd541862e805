import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { DAY, startTestServer } from '../../testing';
import { ask } from '../../testing/help';

const server = await startTestServer({ mail: true });
afterAll(() => server.close());

async function building() {
  const home = await server.createCommunity();
  const rita = home.referent;
  const remy = await home.addMember('Rémy', {
    role: 'referent',
    language: 'fr',
  });
  const [ana, ben] = [await home.addMember('Ana'), await home.addMember('Ben')];
  async function report(reporter, author) {
    const { id: targetId } = await ask(author, home, 'Cheap watches');
    const body = {
      clientId: randomUUID(),
      targetType: 'help',
      targetId,
      reason: 'Spam',
    };
    await reporter.call('createReport', { body });
    return reporter.call('createReport', { body });
  }
  return { home, rita, remy, ana, ben, report };
}

async function pushesTo(socket) {
  await socket.settle();
  return socket
    .framesOf('push')
    .map(frame => frame.notification)
    .filter(({ kind }) => kind === 'report');
}

async function mailsTo(person) {
  await server.runJobs();
  return server.mailbox
    .to(person.email)
    .filter(mail => mail.link.includes('/admin/reports'));
}

test('a report tells each referent once, with nothing of who or what', async () => {
  const { home, rita, remy, ana, ben, report } = await building();
  const sockets = await Promise.all(
    [rita, remy, ana, ben].map(person => person.connect()),
  );
  await report(ana, ben);

  expect(await Promise.all(sockets.map(pushesTo))).toMatchObject([
    [
      {
        title: 'Report at Les Tilleuls',
        path: `/admin/reports?community=${home.id}`,
      },
    ],
    [{ title: 'Signalement – Les Tilleuls' }],
    [],
    [],
  ]);
  const mails = await mailsTo(rita);
  expect(mails).toMatchObject([
    { subject: 'A report to review at Les Tilleuls' },
  ]);
  expect(
    JSON.stringify([
      mails[0].text.replace(/http\S+/g, ''),
      await pushesTo(sockets[0]),
    ]),
  ).not.toMatch(/Ana|Ben|Spam|watches/);
});

test('a referent hears of no report about them or by them, nor with messages turned off', async () => {
  const { home, rita, remy, ana, ben, report } = await building();
  const socket = await rita.connect();
  await report(ana, rita);
  await report(rita, ben);
  await rita.call('updateMembership', {
    params: home.params,
    body: { notifyMessages: false },
  });
  await report(ana, ben);

  expect(await pushesTo(socket)).toEqual([]);
  expect(await mailsTo(rita)).toEqual([]);
  expect(await mailsTo(remy)).toHaveLength(1);
});

test('a run of reports is one mail, until a day has passed', async () => {
  const { rita, ana, ben, report } = await building();
  await report(ana, rita);
  await report(ana, ben);
  await report(ben, ana);
  expect(await mailsTo(rita)).toHaveLength(1);
  server.clock.advance(DAY);
  await report(ana, ben);
  expect(await mailsTo(rita)).toHaveLength(2);
});
