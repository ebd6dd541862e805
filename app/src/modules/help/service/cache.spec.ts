import type { HelpRequest, Page } from '@doorstep/contract';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import { aReply, aRequest } from '~/testing';
import type { HelpView } from '../types';
import { receiveRequest, storeRequest } from './cache';
import { helpKeys } from './keys';

const day = (number: number) => `2027-01-0${number}T00:00:00.000Z`;
const askedOn = (number: number, overrides: Partial<HelpRequest> = {}) =>
  aRequest({
    id: `r${number}`,
    title: `r${number}`,
    createdAt: day(number),
    changedAt: day(number),
    ...overrides,
  });
const keyOf = (view: HelpView) =>
  helpKeys.list('lilas', { view, type: null, userId: 'me' });

let client: QueryClient;

function load(view: HelpView, pages: HelpRequest[][], hasMore = false) {
  client.setQueryData(keyOf(view), {
    pageParams: pages.map(() => undefined),
    pages: pages.map((items, index) => ({
      items,
      nextCursor: hasMore || index < pages.length - 1 ? 'more' : null,
    })),
  });
}

function titles(view: HelpView) {
  const { pages } = client.getQueryData<InfiniteData<Page<HelpRequest>>>(
    keyOf(view),
  )!;
  return pages.flatMap(page => page.items.map(item => item.title));
}

beforeEach(() => {
  client = new QueryClient();
});
afterEach(() => client.clear());

it('moves a request between the lists as it changes', () => {
  const views = ['open', 'unanswered', 'mine', 'resolved'] as const;
  views.forEach(view => load(view, [[]]));
  const holders = (change: Partial<HelpRequest>) => {
    receiveRequest(client, askedOn(1, { authorId: 'me', ...change }), 'me');
    return views.filter(view => titles(view).length > 0);
  };

  expect(holders({})).toEqual(['open', 'unanswered', 'mine']);
  expect(holders({ replyCount: 1 })).toEqual(['open', 'mine']);
  expect(holders({ status: 'resolved' })).toEqual(['mine', 'resolved']);
  expect(holders({ status: 'deleted' })).toEqual([]);
});

it('puts a reopened request in its place, or leaves it to a page still to load', () => {
  load(
    'open',
    [
      [askedOn(7), askedOn(6)],
      [askedOn(4), askedOn(3)],
    ],
    true,
  );
  for (const number of [5, 8, 2]) receiveRequest(client, askedOn(number), 'me');
  expect(titles('open')).toEqual(['r8', 'r7', 'r6', 'r5', 'r4', 'r3']);
});

it('is not set back by a late frame or answer', () => {
  load('open', [[]]);
  receiveRequest(
    client,
    askedOn(1, { status: 'resolved', changedAt: day(2) }),
    'me',
  );
  receiveRequest(client, askedOn(1), 'me');
  storeRequest(client, askedOn(1));
  expect(titles('open')).toEqual([]);
});

it.each(['before', 'after'])(
  'keeps the masked copy when its frame comes %s the answer',
  order => {
    load('open', [[]]);
    const steps = [
      () =>
        receiveRequest(client, askedOn(1, { title: 'Is •••• broken?' }), 'me'),
      () => storeRequest(client, askedOn(1, { title: 'Is 4521B broken?' })),
    ];
    (order === 'before' ? steps : steps.reverse()).forEach(step => step());
    expect(titles('open')).toEqual(['Is •••• broken?']);
  },
);

it('forgets the text of a deleted request, and its replies', () => {
  storeRequest(client, askedOn(1));
  client.setQueryData(helpKeys.replies('r1'), [aReply()]);
  receiveRequest(
    client,
    askedOn(1, { status: 'deleted', title: '', changedAt: day(2) }),
    'me',
  );
  expect(client.getQueryData(helpKeys.request('r1'))).toMatchObject({
    status: 'deleted',
    title: '',
  });
  expect(client.getQueryData(helpKeys.replies('r1'))).toEqual([]);
});

it('leaves an outdated list due for a refetch', async () => {
  load('open', [[]]);
  await client.invalidateQueries();
  receiveRequest(client, askedOn(1), 'me');
  expect(client.getQueryState(keyOf('open'))?.isInvalidated).toBe(true);
});
