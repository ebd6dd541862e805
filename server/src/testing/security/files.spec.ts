import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '..';
import {
  type Building,
  furnishBuilding,
  uploadPhoto,
  withId,
} from './building';
import { except, former, members, type Role, roles } from './roles';

let server: TestServer;
let building: Building;
beforeAll(async () => {
  server = await startTestServer();
  building = await furnishBuilding(server, { withPhotos: true });
});
afterAll(() => server.close());

/** The file and its thumbnail are served to these, and to nobody else. */
async function expectReaders(url: string | null, readers: Role[]) {
  const statusFor = (role: Role) =>
    readers.includes(role)
      ? 200
      : role === 'signedOut' || role === 'editor'
        ? 401
        : 404;
  for (const address of [url!, `${url}?size=thumbnail`]) {
    const answers = {};
    for (const role of roles) {
      const response = await building.people[role].fetch(address);
      await response.arrayBuffer();
      answers[role] = response.status;
    }
    expect(answers).toEqual(
      Object.fromEntries(roles.map(role => [role, statusFor(role)])),
    );
  }
}

const authors = () => building.writings('author');
const formers = () => building.writings('removedAuthor');

describe('a file follows its record', () => {
  it.each<[string, () => string | null, Role[]]>([
    ['a request', () => authors().request.photoUrl, members],
    ["a removed member's request", () => formers().request.photoUrl, members],
    ['an alert', () => authors().alert.photoUrl, members],
    [
      'an alert to referents',
      () => authors().referentAlert.photoUrl,
      ['author', 'referent'],
    ],
    [
      "a removed member's alert to referents",
      () => formers().referentAlert.photoUrl,
      ['referent'],
    ],
    ['a message', () => authors().message.imageUrl, ['author', 'hidden']],
    [
      "a removed member's message",
      () => formers().message.imageUrl,
      [...former, 'hidden'],
    ],
    [
      'a reported message',
      () => building.reportedMessage.imageUrl,
      ['author', 'hidden', 'referent'],
    ],
    ['news', () => building.news.imageUrl, members],
    ['an Info entry', () => building.entry.fileUrl, members],
    ["the editor's item", () => building.editorsPhoto, members],
  ])('%s', (_record, url, readers) => expectReaders(url(), readers));

  it('a profile', async () => {
    const { author, outsider } = building.people;
    const [shared, own] = [
      await uploadPhoto(author),
      await uploadPhoto(outsider),
    ];
    await author.call('updateMe', { body: { photoUrl: shared } });
    await outsider.call('updateMe', { body: { photoUrl: own } });
    await expectReaders(shared, members);
    await expectReaders(own, ['outsider']);
  });

  it("with no record yet, it is its uploader's", async () => {
    await expectReaders(await uploadPhoto(building.people.member), ['member']);
  });

  it("with its record deleted or hidden, it is nobody's", async () => {
    const { author, referent } = building.people;
    const { request, message } = authors();
    await author.call('deleteHelp', { params: { requestId: request.id } });
    await author.call('deleteMessage', { params: { messageId: message.id } });
    await referent.call('deleteInfo', {
      params: { entryId: building.entry.id },
    });
    await referent.call('hideNews', { params: { itemId: building.news.id } });
    for (const url of [
      request.photoUrl,
      message.imageUrl,
      building.entry.fileUrl,
      building.news.imageUrl,
    ])
      await expectReaders(url, []);
  });
});

describe("nobody can attach another's file", () => {
  it('to any kind of record', async () => {
    const { params, people, code, editorsId } = building;
    const { referent, outsider, editor } = people;
    const url = authors().referentAlert.photoUrl!;
    const request = await referent.call('createHelp', {
      params,
      body: withId({ type: 'service', title: 'Mine' }),
    });
    const news = await referent.call('createNews', {
      params,
      body: withId({ title: 'Mine' }),
    });
    const entry = await referent.call('createInfo', {
      params,
      body: withId({ section: 'documents', title: 'Mine' }),
    });
    const body = {
      type: 'service',
      title: 'Mine',
      section: 'documents',
      category: 'lift',
      audience: 'all',
      displayName: 'Me',
      code,
      scope: 'city',
      city: `City ${editorsId}`,
      kind: 'news',
      photoUrl: url,
      imageUrl: url,
      fileUrl: url,
    };
    const everywhere = {
      ...params,
      requestId: request.id,
      itemId: news.id,
      entryId: entry.id,
      id: editorsId,
    };
    const attempts = [
      ...[
        'updateMe',
        'createHelp',
        'editHelp',
        'raiseAlert',
        'createNews',
        'updateNews',
        'createInfo',
        'updateInfo',
      ].map(name => [referent, name]),
      [outsider, 'redeemInvite'],
      [editor, 'saveEditorItem'],
    ];
    for (const [caller, name] of attempts) {
      const { code } = await caller.refusal(name, {
        params: everywhere,
        body: withId(body),
      });
      expect([name, code]).toEqual([name, 'file_not_yours']);
    }
    await expectReaders(url, except(members, 'blocked', 'member', 'hidden'));
  });
});
