import type { NewsInput } from '@doorstep/contract';
import {
  defineOutboxKind,
  type ItemSummary,
  type SyncModule,
} from '~/services';
import { applyRequest, feedItemKey, refreshFeed } from './feedCache';

interface NewPost {
  communityId: string;
  news: NewsInput;
}

interface PostTarget {
  communityId: string;
  itemId: string;
}

const lane = ({ itemId }: PostTarget): string => `feed:${itemId}`;

const summary = ({ communityId, news }: NewPost): ItemSummary => ({
  communityId,
  typed: [news.title, news.body, news.place],
});

// Each waits for the list, so that a post is on screen before it leaves the outbox.

export const postNews = defineOutboxKind<NewPost>({
  name: 'feed.post',
  summary,
  async send({ clientId, payload, uploaded }, { api, queryClient }) {
    const { communityId, news } = payload;
    const saved = await api.call('createNews', {
      params: { communityId },
      body: { ...news, clientId, imageUrl: uploaded?.url },
    });
    queryClient.setQueryData(feedItemKey(communityId, saved.id), saved);
    await refreshFeed(queryClient, communityId);
  },
});

export const editNews = defineOutboxKind<NewPost & PostTarget>({
  name: 'feed.edit',
  summary,
  repeatable: true,
  lane,
  async send({ payload, uploaded }, { api, queryClient }) {
    const { communityId, itemId, news } = payload;
    const saved = await api.call('updateNews', {
      params: { itemId },
      body: { ...news, imageUrl: uploaded?.url ?? news.imageUrl },
    });
    queryClient.setQueryData(feedItemKey(communityId, itemId), saved);
    await refreshFeed(queryClient, communityId);
  },
});

export const hideNews = defineOutboxKind<PostTarget>({
  name: 'feed.hide',
  summary: ({ communityId, itemId }) => ({
    communityId,
    path: `/feed/${itemId}`,
  }),
  repeatable: true,
  lane,
  async send({ payload: { communityId, itemId } }, { api, queryClient }) {
    await api.call('hideNews', { params: { itemId } });
    await refreshFeed(queryClient, communityId);
  },
});

export const feedSync: SyncModule = {
  outbox: [postNews, editNews, hideNews],
  frames: {
    help: ({ request }, { queryClient }) => applyRequest(queryClient, request),
    changed({ topic, communityId }, { queryClient }) {
      // A new access code changes what excerpts mask.
      if (communityId && (topic === 'feed' || topic === 'info')) {
        void refreshFeed(queryClient, communityId);
      }
    },
  },
};
