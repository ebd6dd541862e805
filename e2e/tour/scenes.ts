import type { RouteBody } from '@doorstep/contract';

import { makePhoto, TestChat } from '../../server/src/testing';
import { networkOf } from '../support';
import { untilConnected } from '../support/messages';
import { fill, scrollDown, see, tap, type Step } from './controls';
import { stopsOf, type Stop } from './stops';
import type { Building } from './visit';

const longName = 'Anne-Charlotte de Saint-Exupéry-Vandenberghe';
const thread = '/messages/:communityId/:neighbourId';
const raising = [
  tap('alerts:category.water_leak', 'radio'),
  tap('alerts:form.continue'),
];

const goOffline: Step = page => networkOf(page).airplaneMode();

async function photoOf({ neighbour }: Building) {
  return (await neighbour.upload(await makePhoto(800, 600))).url;
}

async function addLongTexts(building: Building) {
  const { neighbour, member, params } = building;
  await neighbour.call('updateMe', { body: { displayName: longName } });
  const photoUrl = await photoOf(building);
  const request = await neighbour.call('createHelp', {
    params,
    body: {
      clientId: crypto.randomUUID(),
      type: 'recommendation',
      title:
        'Who could repair a nineteenth-century wardrobe without taking it out of the flat',
      body: 'A hinge has come away. https://example.org/photos/wardrobe/hinge-seen-from-the-inside',
      photoUrl,
    },
  });
  building.landmarks.requestId = request.id;
  const chat = await TestChat.open(params.communityId, neighbour, member);
  await chat.say({
    text: 'Is it this one?',
    imageUrl: await photoOf(building),
  });
  const { id: messageId } = await chat.say('Wrong thread');
  await neighbour.call('deleteMessage', { params: { messageId } });
  await chat.say({
    text: 'Could you have a look?',
    about: { type: 'help', id: request.id },
  });
  await chat.socket.close();
}

const raiseFire = ({ neighbour, params }: Building) => {
  const body: RouteBody<'raiseAlert'> = {
    clientId: crypto.randomUUID(),
    category: 'fire_smoke',
    audience: 'all',
    description: 'Smoke on the stairs.',
  };
  return neighbour.call('raiseAlert', { params, body });
};

const removeNeighbour = ({ referent, neighbour, params }: Building) =>
  referent.call('removeMember', {
    params: { ...params, userId: neighbour.id },
  });

const blockNeighbour = ({ member, neighbour }: Building) =>
  member.call('block', { params: { userId: neighbour.id } });

const findRequest =
  (only: 'mine' | undefined, status: 'open' | 'resolved') =>
  async ({ member, params, landmarks }: Building) => {
    const { items } = await member.call('listHelp', {
      params,
      query: { only, status },
    });
    landmarks.requestId = items.at(-1)?.id;
  };

const refusedReply: Step[] = [
  goOffline,
  fill('help:reply.write', 'I can help.'),
  tap('help:reply.send'),
  (_page, building) =>
    building!.referent.call('deleteHelp', {
      params: { requestId: building!.landmarks.requestId! },
    }),
  page => networkOf(page).restore(),
  see('common:retry'),
  tap('common:back'),
  see('unsent:banner_one'),
];

const removeMember = ({ referent, member, params }: Building) =>
  referent.call('removeMember', { params: { ...params, userId: member.id } });

/** Further states, made of parts that the stops already hold. They are only photographed. */
export const scenes: Stop[] = [
  ...stopsOf('newcomer', {
    'join-error': {
      path: '/join',
      steps: [
        fill('communities:join.code', 'ABCD2345'),
        tap('communities:join.continue'),
        page => page.getByRole('alert').waitFor(),
      ],
    },
  }),
  ...stopsOf('member', {
    'feed-end': { path: '/feed', steps: [scrollDown] },
    'feed-item-gone': '/feed/missing',
    'feed-toast': {
      path: '/join?code=:code',
      steps: [see('communities:join.already')],
    },
    'feed-push': {
      path: '/feed',
      steps: [untilConnected, (_page, building) => addLongTexts(building!)],
    },
    'feed-new-alert': {
      path: '/feed',
      steps: [
        untilConnected,
        (_page, building) => raiseFire(building!),
        see('alerts:banner.several'),
      ],
    },
    'help-long': { path: '/help', prepare: addLongTexts },
    'help-search': {
      path: '/help',
      steps: [
        fill('help:search.label', 'harpsichord', 'searchbox'),
        see('help:empty.search'),
      ],
    },
    'help-ask-similar': {
      path: '/help/new',
      steps: [fill('help:ask.titleLabel', 'Plumber'), see('help:ask.similar')],
    },
    'help-ask-errors': {
      path: '/help/new',
      steps: [
        fill('help:ask.bodyLabel', 'Too long. '.repeat(101)),
        tap('help:ask.submit'),
      ],
    },
    'help-unsent': {
      path: '/help/new',
      steps: [
        goOffline,
        fill('help:ask.titleLabel', 'A ladder for an hour'),
        tap('help:ask.submit'),
        see('common:outbox.waiting'),
      ],
    },
    'help-request-long': { path: '/help/:requestId', prepare: addLongTexts },
    'help-request-menu': {
      path: '/help/:requestId',
      steps: [tap('help:request.menu')],
    },
    'help-request-48h': {
      path: '/help/:requestId',
      prepare: findRequest('mine', 'open'),
    },
    'help-request-resolved': {
      path: '/help/:requestId',
      prepare: findRequest(undefined, 'resolved'),
    },
    'help-request-unsent': {
      path: '/help/:requestId',
      steps: [
        goOffline,
        fill('help:reply.write', 'I can help.'),
        tap('help:reply.send'),
        see('common:outbox.waiting'),
      ],
    },
    'help-refused': { path: '/help/:requestId', steps: refusedReply },
    'help-resolve': {
      path: '/help/:requestId',
      prepare: findRequest('mine', 'open'),
      steps: [tap('help:resolve.button')],
    },
    'join-removed': { path: '/join', prepare: removeMember },
    'info-end': { path: '/info', steps: [tap('info:code.show'), scrollDown] },
    'messages-long': { path: '/messages', prepare: addLongTexts },
    'thread-long': { path: thread, prepare: addLongTexts },
    'thread-empty': '/messages/:communityId/:strangerId',
    'thread-unsent': {
      path: thread,
      steps: [
        goOffline,
        fill('messages:thread.composer', 'On my way.'),
        tap('common:send'),
      ],
    },
    'thread-menu': { path: thread, steps: [tap('messages:thread.options')] },
    'thread-blocked': { path: thread, prepare: blockNeighbour },
    photo: {
      path: '/help/:requestId',
      prepare: addLongTexts,
      steps: [tap('common:photo.open')],
    },
    'directory-long': { path: '/directory', prepare: addLongTexts },
    'neighbour-long': {
      path: '/directory/:neighbourId',
      prepare: addLongTexts,
    },
    'blocked-full': { path: '/settings/blocked', prepare: blockNeighbour },
    'alert-raise-end': { path: '/alerts/new', steps: [scrollDown] },
    'alert-confirm': { path: '/alerts/new', steps: raising },
    'alert-unsent': {
      path: '/alerts/new',
      // The sheet's code must be on the device before the network goes.
      steps: [
        ...raising,
        see('alerts:confirm.title'),
        goOffline,
        tap('alerts:confirm.send'),
        see('alerts:unsent.waiting'),
      ],
    },
    'settings-end': { path: '/settings', steps: [scrollDown] },
  }),
  ...stopsOf('referent', {
    'news-form-event': {
      path: '/feed/write',
      steps: [tap('feed:form.isEvent', 'switch')],
    },
    'info-sections': { path: '/info', steps: [tap('info:add')] },
    'info-form-bins': '/info/edit?section=bins',
    'admin-selection': {
      path: '/admin/members',
      prepare: addLongTexts,
      steps: [tap('moderation:members.select')],
    },
    'admin-former': {
      path: '/admin/members',
      prepare: removeNeighbour,
      steps: [tap('moderation:members.removed', 'radio')],
    },
  }),
];
