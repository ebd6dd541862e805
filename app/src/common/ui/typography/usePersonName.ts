import type { Person } from '@doorstep/contract';
import { useRowTranslation } from '~/i18n';

/** A person's name, or "Former resident" in the reader's language. */
export function usePersonName(): (
  person: Pick<Person, 'displayName' | 'deleted'>,
) => string {
  const t = useRowTranslation('common');
  return person => (person.deleted ? t('formerResident') : person.displayName);
}
