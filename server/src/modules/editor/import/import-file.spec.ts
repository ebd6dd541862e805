import { readFileSync } from 'node:fs';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../../testing';
import { importFile, type ImportOptions } from './import-file';

const server = await startTestServer();
const home = await server.createCommunity();
afterAll(() => server.close());
beforeEach(async () => {
  await server.ctx.db.deleteFrom('feedItems').execute();
});

const example = (name: string) =>
  readFileSync(new URL(`../../../../../examples/${name}`, import.meta.url));
const feed = async () =>
  (await home.referent.call('listFeed', { params: home.params })).items;

function run(
  content: string | Buffer,
  {
    name = 'feed.csv',
    encoding = 'utf-8',
    ...options
  }: ImportOptions & { name?: string; encoding?: string } = {},
) {
  const kind = name.startsWith('feed') ? 'feed' : 'services';
  return importFile(
    server.ctx,
    kind,
    { name, encoding, bytes: Buffer.from(content) },
    options,
  );
}

const header = 'id,scope,city,kind,title,body,eventStart,place';
const clean = `${header}\n1,city,Lyon,event,Fête,"Wine, 2 €\nand song",2027-03-28 18:00,\n2,city,Lyon,news,Tram,,,\n`;

describe('the examples', () => {
  it('import in the file’s order, and update when imported again', async () => {
    expect(await run(example('feed.csv'))).toMatchObject({
      problems: [],
      ignoredColumns: [],
      updated: 0,
    });
    const before = await feed();
    expect(before.map(item => item.id)).toEqual([
      'tram-works',
      'spring-run',
      'street-dinner',
      'homework-club',
      'cheese-shop',
    ]);
    expect(before[1]).toMatchObject({
      eventStart: '2027-03-28T07:30:00.000Z',
      place: 'Quai du Rhône',
    });

    expect(
      await run(
        example('feed.csv').toString().replace('Tram works', 'Bus works'),
      ),
    ).toMatchObject({ updated: 5 });
    expect(await feed()).toEqual(
      before.with(0, { ...before[0]!, title: 'Bus works this summer' }),
    );
  });

  it('hold services and a deal', async () => {
    await run(example('services.csv'), { name: 'services.csv' });
    const { items } = await home.referent.call('listServices', {
      params: home.params,
    });
    expect(
      Object.fromEntries(
        items.map(item => [item.id, [item.isPaid, item.isDeal]]),
      ),
    ).toEqual({
      'night-plumber': [true, false],
      'tool-library': [false, false],
      'creche-finder': [false, false],
      'bike-check': [true, true],
    });
  });
});

describe('a file as people save it', () => {
  const french =
    'ID;Portée;Ville;Type;Titre;Texte;Début;Lieu\r\n1;Ville;LYON;Événement;Fête;"Wine, 2 €\r\nand song";28/03/2027 18:00;\r\n;;;;;;;\r\n2;ville; lyon ;Actualité;Tram;;;\r\n';
  const json = JSON.stringify([
    {
      id: 1,
      scope: 'city',
      city: 'Lyon',
      kind: 'event',
      title: 'Fête',
      body: 'Wine, 2 €\nand song',
      event_start: '2027-03-28T16:00:00Z',
    },
    {
      id: '2',
      scope: 'city',
      city: 'Lyon',
      kind: 'news',
      title: 'Tram',
      body: null,
    },
  ]);

  it.each<[string, string | Buffer, object?]>([
    ['with a byte-order mark', `\uFEFF${clean}`],
    ['by a French spreadsheet', french],
    [
      'in UTF-16 with tabs',
      Buffer.from(`\uFEFF${french.replaceAll(';', '\t')}`, 'utf16le'),
    ],
    [
      'in a named Windows encoding',
      Buffer.from(french.replace('€', '\x80'), 'latin1'),
      { encoding: 'windows-1252' },
    ],
    ['under a title', `sep=,\nNews, for "Lyon"\n\n${clean}`],
    ['with a separator after each row', clean.replace(/,\n/g, ',,\n')],
    ['with decomposed accents', clean.normalize('NFD')],
    ['as JSON', json, { name: 'feed.JSON' }],
  ])('gives the same result %s', async (_, content, options) => {
    const report = await run(content, { ...options, dryRun: true });
    expect(report).toEqual(await run(clean, { dryRun: true }));
    expect(report.records).toMatchObject([
      {
        title: 'Fête',
        body: 'Wine, 2 €\nand song',
        eventStart: Date.parse('2027-03-28T16:00Z'),
      },
      { id: '2' },
    ]);
    expect(await feed()).toEqual([]);
  });

  it('says which columns it ignored', async () => {
    expect((await run(clean.replace('place', 'plaec'))).ignoredColumns).toEqual(
      ['plaec'],
    );
  });
});

describe('a file with faults', () => {
  it('writes nothing, and names the row and column of each', async () => {
    const rows = [
      '3,city,Lyons,news,A,,,',
      '',
      '1,city,Lyon,advert,,,,',
      '5,city,Lyon,event,B,,31/02/2027 10:00,',
      'a b,city,Lyon,event,C,,,',
    ];
    const { problems } = await run(`Title\n${clean}${rows.join('\n')}`);
    expect(problems.map(problem => problem.split(':')[0]).sort()).toEqual([
      'Row 5, column city',
      'Row 7, column id',
      'Row 7, column kind',
      'Row 7, column title',
      'Row 8, column eventStart',
      'Row 9, column eventStart',
      'Row 9, column id',
    ]);
    expect(problems[0]).toContain('“Lyons”');
    expect(await feed()).toEqual([]);
  });

  it('cannot overwrite a community’s news', async () => {
    const { id } = await home.referent.call('createNews', {
      params: home.params,
      body: { clientId: crypto.randomUUID(), title: 'Ours' },
    });
    expect(
      (await run(`${header}\n${id},city,Lyon,news,Theirs,,,`)).problems,
    ).toEqual([expect.stringMatching(/^Row 2, column id: .*own news/)]);
  });

  it.each<[string | Buffer, string, string?]>([
    ['', 'empty'],
    ['a,b\n1,2', 'No row names the columns'],
    [clean.replace('title', 'name'), 'lacks these columns: title'],
    [clean.replace('place', 'Title'), 'title twice'],
    [`${clean}3,city,Lyon,news,Wine, and song,,,`, 'Row 4 has more cells'],
    [
      `${clean}3,city,Lyon,news,"Open,,,\n4,city,Lyon,news,Next,,,`,
      'Row 4: a quotation mark',
    ],
    [Buffer.from(clean, 'latin1'), 'Line 2 is not utf-8'],
    [
      `${header}\n${'1,city,Lyon,news,A,,,\n'.repeat(20_001)}`,
      'more than 20000 rows',
    ],
    ['[{"id": 1},]', 'not valid JSON', 'feed.json'],
    ['{"id": 1}', 'a list of objects', 'feed.json'],
    ['[{"title": ["A"]}]', 'Item 1, title', 'feed.json'],
  ])('is refused with its cause (%#)', async (content, cause, name) => {
    await expect(run(content, { name })).rejects.toThrow(cause);
  });
});
