import { randomUUID } from 'node:crypto';
import type {
  Alert,
  FeedDetail,
  HelpDetail,
  HelpReply,
  InfoEntry,
  Message,
  Report,
} from '@doorstep/contract';
import { issueEditorToken } from '../../modules/editor';
import { TestChat } from '../chat';
import { type TestClient, uploadForm } from '../client';
import { makePhoto, type TestCommunity, type TestPerson } from '../makers';
import type { TestServer } from '../server';
import type { Role } from './roles';
import { planted } from './secrets';

type Account = Exclude<Role, 'signedOut' | 'editor'>;
export type People = Record<Account, TestPerson> &
  Record<'signedOut' | 'editor', TestClient & { email?: undefined }>;

/** One record of each kind that a member can write. */
export interface Writings {
  request: HelpDetail;
  reply: HelpReply;
  alert: Alert;
  referentAlert: Alert;
  message: Message;
}

export interface Building {
  home: TestCommunity;
  params: { communityId: string };
  people: People;
  /** The removed author's for that role, and the present author's for the rest. */
  writings(role: Role): Writings;
  /** Members that tests may promote, remove and readmit. */
  bystander: TestPerson;
  expelled: TestPerson;
  news: FeedDetail;
  entry: InfoEntry;
  code: string;
  /** The id of the editor's item for this city, and of a service. */
  editorsId: string;
  editorsPhoto: string;
  reportedMessage: Message;
  report: Report;
  /** About the only referent, and so the editor's. */
  passedUp: Report;
}

/** Holds the door code, as neighbours type it into anything. */
export const typedText = `${planted.post} ${planted.doorCode.toLowerCase()}`;

const photo = makePhoto(16, 16);

export async function photoForm(): Promise<FormData> {
  return uploadForm(await photo, 'photo.jpg');
}

export async function uploadPhoto(person: TestClient): Promise<string> {
  return (await person.upload(await photo)).url;
}

export function withId<Body extends object>(
  body: Body,
): Body & { clientId: string } {
  return { clientId: randomUUID(), ...body };
}

async function say(
  home: TestCommunity,
  from: TestPerson,
  to: TestPerson,
  text: string,
  imageUrl?: string,
): Promise<Message> {
  const chat = await TestChat.open(home.id, from, to);
  const message = await chat.say({ text, imageUrl });
  await chat.socket.close();
  return message;
}

export async function write(
  home: TestCommunity,
  author: TestPerson,
  hidden: TestPerson,
  secret: string,
  withPhotos = false,
): Promise<Writings> {
  const { params } = home;
  const aPhoto = async (): Promise<string | undefined> =>
    withPhotos ? uploadPhoto(author) : undefined;
  const request = await author.call('createHelp', {
    params,
    body: withId({
      type: 'service' as const,
      title: typedText,
      body: typedText,
      photoUrl: await aPhoto(),
    }),
  });
  const raise = async (
    audience: Alert['audience'],
    description: string,
  ): Promise<Alert> =>
    author.call('raiseAlert', {
      params,
      body: withId({
        category: 'lift' as const,
        audience,
        description,
        photoUrl: await aPhoto(),
      }),
    });
  // Only the hidden member can open their thread.
  await say(home, hidden, author, 'Hello');
  return {
    request,
    reply: await author.call('createReply', {
      params: { requestId: request.id },
      body: withId({ body: typedText }),
    }),
    alert: await raise('all', typedText),
    referentAlert: await raise('referent', planted.referentAlert),
    message: await say(
      home,
      author,
      hidden,
      `${secret} ${planted.doorCode}`,
      await aPhoto(),
    ),
  };
}

async function publish(
  editor: TestClient,
  id: string,
  city: string,
): Promise<string> {
  const { url } = await editor.call('uploadAsEditor', {
    body: await photoForm(),
  } as never);
  const params = { id };
  await editor.call('saveEditorItem', {
    params,
    body: { scope: 'city', city, kind: 'news', title: 'A fair', imageUrl: url },
  });
  await editor.call('saveEditorService', {
    params,
    body: {
      city,
      category: 'Home',
      name: 'A plumber',
      isPaid: true,
      url: 'https://plumber.example',
    },
  });
  return url;
}

/** A building with someone in every role, a record of every kind, and the planted secrets in them. */
export async function furnishBuilding(
  server: TestServer,
  { withPhotos = false } = {},
): Promise<Building> {
  const editorsId = randomUUID();
  const city = `City ${editorsId}`;
  const home = await server.createCommunity({ city });
  const { params, referent } = home;
  const removed = await home.addMember('Remy', { role: 'referent' });
  const author = await home.addMember('Ana');
  const hidden = await home.addMember('Hugo', {
    directoryVisible: false,
    unitLabel: planted.hiddenUnit,
  });
  const people: People = {
    signedOut: server.client(),
    editor: server.client(await issueEditorToken(server.ctx)),
    outsider: await server.createPerson(),
    foreignReferent: (await server.createCommunity()).referent,
    removed,
    removedAuthor: removed,
    blocked: await home.addMember('Bob'),
    member: await home.addMember('Mia'),
    hidden,
    author,
    referent,
  };
  const aPhoto = async (person: TestPerson): Promise<string | undefined> =>
    withPhotos ? uploadPhoto(person) : undefined;

  const entry = await removed.call('createInfo', {
    params,
    body: withId({
      section: 'codes' as const,
      title: 'Gate',
      body: `Gate ${planted.doorCode} after 8`,
      fileUrl: await aPhoto(removed),
    }),
  });
  const { code } = await removed.call('createInvite', { params });
  const news = await referent.call('createNews', {
    params,
    body: withId({
      title: typedText,
      body: typedText,
      place: typedText,
      imageUrl: await uploadPhoto(referent),
    }),
  });

  const formers = await write(
    home,
    removed,
    hidden,
    planted.formerMessage,
    withPhotos,
  );
  const expelled = await home.addMember('Eve');
  for (const { id } of [removed, expelled])
    await referent.call('removeMember', { params: { ...params, userId: id } });

  const authors = await write(
    home,
    author,
    hidden,
    planted.privateMessage,
    withPhotos,
  );
  await author.call('block', { params: { userId: people.blocked.id } });
  await hidden.call('createReply', {
    params: { requestId: authors.request.id },
    body: withId({ body: typedText }),
  });
  const reportedMessage = await say(
    home,
    author,
    hidden,
    planted.reportedMessage,
    await aPhoto(author),
  );
  const complain = (
    targetType: Report['targetType'],
    targetId: string,
  ): Promise<Report> =>
    hidden.call('createReport', {
      body: withId({
        targetType,
        targetId,
        reason: `${planted.reportReason} ${planted.doorCode}`,
      }),
    });

  const deleted = await home.addMember(planted.deletedName, {
    unitLabel: planted.deletedName,
  });
  await deleted.call('createReply', {
    params: { requestId: authors.request.id },
    body: withId({ body: 'Gone soon' }),
  });
  await say(home, deleted, author, 'Goodbye');
  await deleted.call('deleteMe');

  return {
    home,
    params,
    people,
    writings: role => (role === 'removedAuthor' ? formers : authors),
    bystander: await home.addMember('Bea'),
    expelled,
    news,
    entry,
    code,
    editorsId,
    editorsPhoto: await publish(people.editor, editorsId, city),
    reportedMessage,
    report: await complain('message', reportedMessage.id),
    passedUp: await complain('feed', news.id),
  };
}
