import type { Page, Person } from '@doorstep/contract';
import { defineOutboxKind } from '~/services';
import { blocksKey } from './keys';

export interface BlockChange {
  person: Person;
  blocked: boolean;
}

export function withBlockChange(
  people: Person[],
  { person, blocked }: BlockChange,
): Person[] {
  const others = people.filter(({ id }) => id !== person.id);
  return blocked ? [person, ...others] : others;
}

export const changeBlock = defineOutboxKind<BlockChange>({
  name: 'directory.block',
  summary: ({ person }) => ({ typed: [person.displayName] }),
  lane: ({ person }) => `block/${person.id}`,
  repeatable: true,
  latestOnly: true,
  async send({ payload }, { api, queryClient }) {
    await api.call(payload.blocked ? 'block' : 'unblock', {
      params: { userId: payload.person.id },
    });
    queryClient.setQueryData<Page<Person>>(
      blocksKey,
      page => page && { ...page, items: withBlockChange(page.items, payload) },
    );
  },
});
