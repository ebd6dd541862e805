import type { Language } from '@doorstep/contract';
import { defineOutboxKind, type Services } from '~/services';

/** The server writes mail and notifications in the account's language. */
export const storeLanguage = defineOutboxKind<{ language: Language }>({
  name: 'accounts.language',
  lane: () => 'language',
  repeatable: true,
  latestOnly: true,
  quiet: true,
  send: ({ payload }, { api }) => api.call('updateMe', { body: payload }),
});

/** The account takes the language of the device that was last in use. */
export async function shareLanguage({
  api,
  outbox,
  session,
}: Services): Promise<void> {
  const language = api.language();
  const { user } = session.state.get();
  if (user && user.language !== language)
    await outbox.add(storeLanguage, { language });
}
