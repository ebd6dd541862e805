import type { Person } from '@doorstep/contract';
import { useTranslation } from 'react-i18next';
import type { Action } from '~/common/ui';
import { useBlockedPeople } from './useBlockedPeople';
import { useBlocking } from './useBlocking';

/** A menu's line that blocks a person, or unblocks them. */
export function useBlockAction(): (person: Person) => Action {
  const { t } = useTranslation('directory');
  const { people } = useBlockedPeople();
  const { block, unblock } = useBlocking();
  return person => {
    const isBlocked = people.some(({ id }) => id === person.id);
    return {
      icon: 'block',
      label: t(isBlocked ? 'block.undo' : 'block.action'),
      danger: !isBlocked,
      onPress: () => (isBlocked ? unblock : block)(person),
    };
  };
}
