import type { Language } from '@doorstep/contract';
import { defineOutboxKind } from '~/services';

/** The server writes mail and notifications in the account's language. */
export const storeLanguage = defineOutboxKind<{ language: Language }>({
  name: 'accounts.language',
  lane: () => 'language',
  repeatable: true,
  latestOnly: true,
  quiet: true,
  send: ({ payload }, { api }) => api.call('updateMe', { body: payload }),
});
