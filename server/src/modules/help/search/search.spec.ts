import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  startTestServer,
  type TestCommunity,
  type TestPerson,
  type TestServer,
} from '../../../testing';
import { ask, at, listedTitles, reply } from '../../../testing/help';

let server: TestServer;
let home: TestCommunity;
let ana: TestPerson;
let ben: TestPerson;

beforeAll(async () => {
  server = await startTestServer({ env: { REQUESTS_PER_DAY: '100' } });
});
afterAll(() => server.close());
beforeEach(async () => {
  home = await server.createCommunity();
  ana = await home.addMember('Ana');
  ben = await home.addMember('Ben');
});

const search = (q: string) => listedTitles(ben, home, { q });

describe('search', () => {
  it('matches beginnings of words in titles, bodies and replies, in any order', async () => {
    const request = await ask(ana, home, 'Plumber?', {
      body: 'The kitchen tap drips',
    });
    await reply(ben, request, 'Try Mrs Benali');
    await ana.call('resolveHelp', at(request));
    await ask(ana, home, 'Kitchen scales');

    for (const q of ['plumb', 'PLUMBER', 'drips tap', 'benali kitch plu'])
      expect(await search(q), q).toEqual(['Plumber?']);
    for (const q of ['umber', 'plumber scales'])
      expect(await search(q), q).toEqual([]);
    expect(await search('kitchen')).toEqual(['Kitchen scales', 'Plumber?']);
    expect(
      await listedTitles(ben, home, { q: 'kitchen', status: 'open' }),
    ).toEqual(['Kitchen scales']);
  });

  it('ignores accents, composed or decomposed, and reads other scripts', async () => {
    const titles = ['Crèche'.normalize('NFD'), 'Crèche'.normalize('NFC')];
    for (const title of [...titles, 'Нужен сантехник'])
      await ask(ana, home, title);
    for (const q of ['creche', ...titles])
      expect(await search(q)).toHaveLength(2);
    expect(await search('САНТЕХ')).toEqual(['Нужен сантехник']);
  });

  it('takes %, _ and quotes as text', async () => {
    for (const title of [
      'Tiles at 50% off',
      'Wifi les_tilleuls',
      "O'Brien",
      'Plain',
    ])
      await ask(ana, home, title);
    expect(await search('%')).toEqual(['Tiles at 50% off']);
    expect(await search('50%')).toEqual(['Tiles at 50% off']);
    expect(await search('_')).toEqual(['Wifi les_tilleuls']);
    expect(await search("o'bri")).toEqual(["O'Brien"]);
    for (const q of ['Pl_in', 'P%n', '"', '\\', '?'])
      expect(await search(q), q).toEqual([]);
  });

  it('never crosses communities', async () => {
    const other = await server.createCommunity();
    await other.addMember(ben);
    await ask(ben, other, 'Plumber next door');
    expect(await search('plumber')).toEqual([]);
  });

  it('forgets what was edited away or deleted, and no more', async () => {
    const request = await ask(ana, home, 'Drill', { body: 'concrete' });
    const params = { replyId: (await reply(ben, request, 'hammer drill')).id };
    await ana.call('editHelp', { ...at(request), body: { body: 'plaster' } });
    await ben.call('editReply', { params, body: { body: 'cordless drill' } });
    const found = () =>
      Promise.all(
        ['concrete', 'plaster', 'hammer', 'cordless', 'drill'].map(
          async q => (await search(q)).length,
        ),
      );

    expect(await found()).toEqual([0, 1, 0, 1, 1]);
    await ben.call('deleteReply', { params });
    expect(await found()).toEqual([0, 1, 0, 0, 1]);
    await ana.call('deleteHelp', at(request));
    expect(await found()).toEqual([0, 0, 0, 0, 0]);
  });

  it('gives the same answers for a beginning that thousands of words share', async () => {
    const body = Array.from({ length: 190 }, (_, index) => `w${index}`).join(
      ' ',
    );
    const titles = Array.from({ length: 32 }, (_, index) => `t${index + 10}`);
    for (const title of titles) await ask(ana, home, title, { body });
    await ask(ana, home, 'None');
    expect(await search('w')).toEqual([...titles].reverse().slice(0, 20));
    expect(await search('w t12')).toEqual(['t12']);
  });
});

describe('similar requests', () => {
  async function similarTo(title: string) {
    const { items } = await ben.call('listSimilarHelp', {
      params: home.params,
      query: { title },
    });
    return items.map(request => request.title);
  }

  it('gives up to three on the subject, answered ones first', async () => {
    await reply(ben, await ask(ana, home, 'Plumber?'), 'Mrs Benali');
    for (const title of [
      'Plumbing course',
      'Plumbers nearby',
      'A good plumber',
      'Looking for a good dentist',
    ])
      await ask(ana, home, title);
    expect(await similarTo('Looking for a good plumber')).toEqual([
      'Plumber?',
      'A good plumber',
      'Plumbers nearby',
    ]);
  });

  it('finds nothing in the words that every request has, nor in deleted ones', async () => {
    await ask(ana, home, 'Can anyone lend me a ladder?');
    await ask(ana, home, 'Qui peut me prêter une échelle ?');
    await ana.call('deleteHelp', at(await ask(ana, home, 'Drill')));
    for (const title of [
      'Can anyone lend me a drill?',
      'Qui peut me prêter',
      '%',
    ])
      expect(await similarTo(title)).toEqual([]);
    expect(await similarTo('Echelles')).toEqual([
      'Qui peut me prêter une échelle ?',
    ]);
  });
});
