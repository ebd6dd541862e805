// Who may do what, as docs/security.md states it. A route that is missing here
// fails both the type check and the tests.
import { randomUUID } from 'node:crypto';
import { type ErrorCode, type RouteName, routePath } from '@doorstep/contract';
import { fileIdOf } from '../../modules/files';
import type { LooseInput } from '../client';
import type { TestPerson } from '../makers';
import {
  type Building,
  photoForm,
  typedText,
  uploadPhoto,
  withId,
  type Writings,
} from './building';
import {
  accounts,
  except,
  former,
  members,
  neighbours,
  type Role,
  roles,
} from './roles';
import { planted } from './secrets';

export interface Who {
  may: readonly Role[];
  /** They may read it, so they get a 403. For the rest it does not exist. */
  mayNot?: readonly Role[];
  /** What those who may are told, where the building cannot give a success. */
  answer?: ErrorCode;
}

type Scene = Building & Writings & { caller: TestPerson };

export interface Rule extends Who {
  /** Tells apart the rules of one route. */
  on?: string;
  input(scene: Scene): LooseInput | Promise<LooseInput>;
}

const anyone: Who = { may: roles };
const anyAccount: Who = { may: accounts };
const anyMember: Who = { may: members };
const referents: Who = {
  may: ['referent'],
  mayNot: except(members, 'referent'),
};
const itsAuthor: Who = { may: ['author'], mayNot: except(members, 'author') };
const itsAuthorOrReferents: Who = {
  may: ['author', 'referent'],
  mayNot: neighbours,
};
const itsTwoPeople: Who = { may: ['author', 'hidden', 'removedAuthor'] };
const editor: Who = { may: ['editor'] };
const nobody: Who = { may: [] };

type Input = Rule['input'];
type Address = (scene: Scene) => Record<string, string>;

const community: Address = ({ params }) => params;
const request: Address = scene => ({ requestId: scene.request.id });
const reply: Address = scene => ({ replyId: scene.reply.id });
const alert: Address = scene => ({ alertId: scene.alert.id });
const referentAlert: Address = scene => ({ alertId: scene.referentAlert.id });
const thread: Address = ({ message }) => ({
  conversationId: message.conversationId,
});
const news: Address = scene => ({ itemId: scene.news.id });
const cityItem: Address = ({ editorsId }) => ({ itemId: editorsId });
const entry: Address = scene => ({ entryId: scene.entry.id });
const editors: Address = ({ editorsId }) => ({ id: editorsId });
const report: Address = scene => ({ reportId: scene.report.id });
const passedUp: Address = scene => ({ reportId: scene.passedUp.id });
const bystander: Address = scene => ({
  ...scene.params,
  userId: scene.bystander.id,
});
const nowhere: Address = () => ({});

/** Every body gets a fresh `clientId`, which routes that take none ignore. */
function at(
  address: Address,
  body?: object | ((scene: Scene) => object),
  query?: LooseInput['query'],
): Input {
  return scene => ({
    params: address(scene),
    body: body && withId(typeof body === 'function' ? body(scene) : body),
    query,
  });
}

function rule(who: Who, input: Input = at(nowhere), on?: string): Rule {
  return { ...who, input, on };
}

const password = 'correct horse battery';
const someAddress = (): object => ({
  email: `${randomUUID()}@elsewhere.example`,
  password,
});
const upTo = (): object => ({ upTo: new Date().toISOString() });
const post = { title: typedText, body: typedText };
const codeEntry = { section: 'codes', title: 'Gate', body: planted.doorCode };
const place = {
  name: 'Le Parc',
  type: 'student',
  city: 'Lille',
  neighbourhood: 'Wazemmes',
  country: 'FR',
  timeZone: 'Europe/Paris',
};
const withPhoto: Input = async () => ({ body: await photoForm() });

function reporting(
  targetType: string,
  target: (scene: Scene) => string,
): Input {
  return at(nowhere, scene => ({
    targetType,
    targetId: target(scene),
    reason: 'Rude',
  }));
}

function attaching(address: Address): Input {
  return async scene => ({
    params: address(scene),
    body: {
      photoUrl: scene.caller.id
        ? await uploadPhoto(scene.caller)
        : scene.editorsPhoto,
    },
  });
}

/** Nobody can write to themself, so that role tries an outsider instead. */
function writingTo(role: 'author' | 'hidden', citing = false): Input {
  return at(community, ({ people, caller, request: { id } }) => ({
    userId: people[caller === people[role] ? 'outsider' : role].id,
    about: citing ? { type: 'help', id } : null,
  }));
}

export const rules: Record<RouteName, Rule | Rule[]> = {
  getHealth: rule(anyone),
  getOpenApi: rule(anyone),
  getAuthOptions: rule(anyone),
  signUp: rule(anyone, at(nowhere, someAddress)),
  signIn: rule(
    { ...anyone, answer: 'wrong_credentials' },
    at(nowhere, someAddress),
  ),
  requestLink: rule(
    { ...anyone, answer: 'mail_unavailable' },
    at(nowhere, someAddress),
  ),
  redeemLink: rule(
    { ...anyone, answer: 'link_invalid' },
    at(nowhere, { token: 'guess' }),
  ),
  resetPassword: rule(
    { ...anyone, answer: 'link_invalid' },
    at(nowhere, { token: 'guess', password }),
  ),
  unsubscribe: rule(
    { ...anyone, answer: 'link_invalid' },
    at(nowhere, { token: 'guess' }),
  ),

  signOut: rule(anyAccount),
  getMe: rule(anyAccount),
  updateMe: rule(anyAccount, at(nowhere, { displayName: 'Renamed' })),
  deleteMe: rule(anyAccount),
  changePassword: rule(
    { ...anyAccount, answer: 'wrong_credentials' },
    at(nowhere, { currentPassword: 'guess', password }),
  ),
  requestConfirmation: rule({ ...anyAccount, answer: 'mail_unavailable' }),
  confirmEmail: rule(
    { ...anyAccount, answer: 'link_invalid' },
    at(nowhere, { token: 'guess' }),
  ),
  setPushToken: rule(anyAccount, at(nowhere, { token: 'device' })),
  exportMe: rule(anyAccount),
  // reads.spec.ts holds each part to its own route's answer.
  readTogether: rule(
    anyAccount,
    at(nowhere, ({ params }) => ({
      paths: [routePath('getMe'), routePath('listFeed', params)],
    })),
  ),
  getReceipt: rule(
    anyAccount,
    at(scene => ({ clientId: scene.request.clientId })),
  ),
  withdraw: rule(
    anyAccount,
    at(nowhere, ({ request }) => ({ clientId: request.clientId })),
  ),
  upload: rule(anyAccount, withPhoto),
  getFile: rule(
    anyMember,
    at(scene => ({ fileId: fileIdOf(scene.news.imageUrl ?? '') })),
  ),

  previewInvite: rule(
    { may: except(accounts, ...former), mayNot: former },
    at(nowhere, ({ code }) => ({ code })),
  ),
  redeemInvite: rule(
    { may: except(accounts, ...former), mayNot: former },
    at(nowhere, ({ code }) => ({ code, displayName: 'New' })),
  ),
  listCommunities: rule(anyAccount),
  listRemovals: rule(anyAccount),
  getCommunity: rule(anyMember, at(community)),
  updateMembership: rule(
    anyMember,
    at(community, { notifyNews: false, skills: ['drill'] }),
  ),
  listInvites: rule(referents, at(community)),
  createInvite: rule(referents, at(community, {})),
  revokeInvite: [
    rule(
      referents,
      at(({ params, code }) => ({ ...params, code })),
    ),
    rule(
      { may: [], mayNot: except(members, 'referent') },
      async ({ params, people }) => {
        const [theirs] = (await people.foreignReferent.call('listCommunities'))
          .items;
        const { code } = await people.foreignReferent.call('createInvite', {
          params: { communityId: theirs?.community.id ?? '' },
        });
        return { params: { ...params, code } };
      },
      "another building's code",
    ),
  ],
  listMembers: [
    rule(referents, at(community)),
    rule(
      referents,
      at(community, undefined, { status: 'removed' }),
      'former members',
    ),
  ],
  setMemberRole: [
    rule(referents, at(bystander, { role: 'referent' })),
    rule(
      referents,
      at(({ params, caller }) => ({ ...params, userId: caller.id ?? 'none' }), {
        role: 'referent',
      }),
      'oneself',
    ),
    rule(
      { ...referents, may: [] },
      at(({ params, expelled }) => ({ ...params, userId: expelled.id }), {
        role: 'referent',
      }),
      'a former member',
    ),
  ],
  removeMember: rule(referents, at(bystander)),
  readmitMember: [
    rule(
      referents,
      at(({ params, expelled }) => ({ ...params, userId: expelled.id })),
    ),
    rule(
      { ...referents, may: [] },
      at(({ params, people }) => ({ ...params, userId: people.outsider.id })),
      'an outsider',
    ),
  ],

  listDirectory: [
    rule(anyMember, at(community)),
    rule(anyMember, at(community, undefined, { q: 'hugo' }), 'a search'),
  ],
  getDirectoryEntry: [
    rule(anyMember, at(bystander)),
    rule(
      nobody,
      at(({ params, people }) => ({ ...params, userId: people.hidden.id })),
      'a hidden member',
    ),
    rule(
      nobody,
      at(({ params, expelled }) => ({ ...params, userId: expelled.id })),
      'a former member',
    ),
  ],
  listBlocks: rule(anyAccount),
  block: rule({ may: [...members, ...former] }, at(bystander)),
  unblock: rule(anyAccount, at(bystander)),

  listHelp: [
    rule(anyMember, at(community)),
    rule(anyMember, at(community, undefined, { q: planted.post }), 'a search'),
  ],
  createHelp: rule(anyMember, at(community, { ...post, type: 'service' })),
  listSimilarHelp: rule(
    anyMember,
    at(community, undefined, { title: planted.post }),
  ),
  getHelpActivity: rule(anyMember, at(community)),
  markHelpSeen: rule(anyMember, at(community, upTo)),
  getHelp: rule(anyMember, at(request)),
  editHelp: rule(itsAuthor, at(request, { title: `${typedText}!` })),
  deleteHelp: rule(itsAuthorOrReferents, at(request)),
  resolveHelp: rule(itsAuthor, at(request, {})),
  reopenHelp: rule(itsAuthor, at(request)),
  muteHelp: rule(anyMember, at(request, { muted: true })),
  markHelpRead: rule(anyMember, at(request, upTo)),
  listReplies: rule(anyMember, at(request)),
  createReply: rule(
    { may: except(members, 'blocked'), mayNot: ['blocked'] },
    at(request, post),
  ),
  editReply: rule(itsAuthor, at(reply, { body: `${typedText}!` })),
  deleteReply: rule(itsAuthorOrReferents, at(reply)),

  openConversation: [
    rule(
      { may: ['member', 'hidden', 'referent'], mayNot: ['blocked'] },
      writingTo('author'),
    ),
    // Threads that exist go on, and referents can write to anyone.
    rule(
      { may: ['author', 'referent', ...former] },
      writingTo('hidden'),
      'a hidden member',
    ),
    rule(
      { may: ['author', 'referent', ...former] },
      writingTo('hidden', true),
      "a hidden member, citing another's post",
    ),
  ],
  listConversations: rule(anyAccount),
  listUnread: rule(anyAccount),
  getConversation: rule(itsTwoPeople, at(thread)),
  muteConversation: rule(itsTwoPeople, at(thread, { muted: true })),
  markConversationRead: rule(itsTwoPeople, at(thread, upTo)),
  listMessages: [
    rule(itsTwoPeople, at(thread)),
    rule(
      itsTwoPeople,
      at(thread, undefined, { since: '2020-01-01T00:00:00Z' }),
      'changes',
    ),
  ],
  deleteMessage: rule(
    { may: ['author'], mayNot: ['hidden', 'removedAuthor'] },
    at(({ message }) => ({ messageId: message.id })),
  ),

  countActiveAlerts: rule(anyAccount),
  listAlerts: rule(anyMember, at(community)),
  raiseAlert: rule(
    anyMember,
    at(community, {
      category: 'other',
      audience: 'all',
      description: typedText,
    }),
  ),
  getAlert: [
    rule(anyMember, at(alert)),
    rule(
      { may: ['author', 'referent'] },
      at(referentAlert),
      'one to referents',
    ),
  ],
  updateAlert: [
    rule(referents, at(alert, { status: 'resolved', note: typedText })),
    rule(
      { may: ['referent'], mayNot: ['author'] },
      at(referentAlert, { status: 'resolved' }),
      'one to referents',
    ),
  ],
  attachAlertPhoto: [
    rule(itsAuthor, attaching(alert)),
    rule(
      { may: ['author'], mayNot: ['referent'] },
      attaching(referentAlert),
      'one to referents',
    ),
  ],

  listInfo: rule(anyMember, at(community)),
  createInfo: rule(referents, at(community, codeEntry)),
  updateInfo: rule(referents, at(entry, codeEntry)),
  deleteInfo: rule(referents, at(entry)),

  listFeed: rule(anyMember, at(community)),
  createNews: rule(referents, at(community, post)),
  getFeedItem: [
    rule(anyMember, at(news)),
    rule(anyMember, at(cityItem), "the editor's item"),
  ],
  updateNews: [
    rule(referents, at(news, post)),
    rule({ may: [], mayNot: members }, at(cityItem, post), "the editor's item"),
  ],
  hideNews: [
    rule(referents, at(news)),
    rule({ may: [], mayNot: members }, at(cityItem), "the editor's item"),
  ],
  listServices: rule(anyMember, at(community)),

  createReport: [
    rule(
      anyMember,
      reporting('help', scene => scene.request.id),
      'a request',
    ),
    rule(
      anyMember,
      reporting('reply', scene => scene.reply.id),
      'a reply',
    ),
    rule(
      anyMember,
      reporting('feed', scene => scene.news.id),
      'news',
    ),
    rule(
      itsTwoPeople,
      reporting('message', scene => scene.message.id),
      'a message',
    ),
  ],
  listReports: rule(referents, at(community)),
  handleReport: [
    rule({ may: ['referent'] }, at(report, { outcome: 'hidden' })),
    rule(
      nobody,
      at(passedUp, { outcome: 'dismissed' }),
      'one about the referent',
    ),
  ],
  listEditorReports: rule(editor),
  getEditorReportPhoto: [
    rule(editor, at(passedUp)),
    rule(nobody, at(report), "a referent's"),
  ],
  handleEditorReport: [
    rule(editor, at(passedUp, { outcome: 'hidden' })),
    rule(nobody, at(report, { outcome: 'hidden' }), "a referent's"),
  ],

  listEditorCommunities: rule(editor),
  createEditorCommunity: rule(editor, at(nowhere, place)),
  updateEditorCommunity: rule(editor, at(community, place)),
  createFounderCode: rule(editor, at(community)),
  appointReferent: rule(
    editor,
    at(community, scene => ({ email: scene.bystander.email })),
  ),
  uploadAsEditor: rule(editor, withPhoto),
  getEditorFile: [
    rule(
      editor,
      at(scene => ({ fileId: fileIdOf(scene.editorsPhoto) })),
    ),
    rule(
      nobody,
      at(scene => ({ fileId: fileIdOf(scene.news.imageUrl ?? '') })),
      "a member's",
    ),
  ],
  listEditorItems: rule(editor),
  saveEditorItem: rule(
    editor,
    at(editors, ({ editorsId }) => ({
      scope: 'city',
      city: `City ${editorsId}`,
      kind: 'news',
      title: 'A market',
    })),
  ),
  hideEditorItem: [
    rule(editor, at(editors, { hidden: true })),
    rule(
      nobody,
      at(scene => ({ id: scene.news.id }), { hidden: true }),
      'community news',
    ),
  ],
  deleteEditorItem: [
    rule(editor, at(editors)),
    rule(
      nobody,
      at(scene => ({ id: scene.news.id })),
      'community news',
    ),
  ],
  listEditorServices: rule(editor),
  saveEditorService: rule(
    editor,
    at(editors, ({ editorsId }) => ({
      city: `City ${editorsId}`,
      category: 'Home',
      name: 'A locksmith',
      isPaid: true,
      url: 'https://locksmith.example',
    })),
  ),
  hideEditorService: rule(editor, at(editors, { hidden: true })),
  deleteEditorService: rule(editor, at(editors)),
};

export function rulesOf(name: RouteName): Rule[] {
  return [rules[name]].flat();
}

export function inputFor(
  rule: Rule,
  building: Building,
  role: Role,
): Promise<LooseInput> {
  const caller = building.people[role] as TestPerson;
  return Promise.resolve(
    rule.input({ ...building, ...building.writings(role), caller }),
  );
}
