import type { Person } from '@doorstep/contract';
import { useTranslation } from 'react-i18next';

/** A person's name, or "Former resident" in the reader's language. */
export function usePersonName(): (
  person: Pick<Person, 'displayName' | 'deleted'>,
) => string {
  const { t } = useTranslation();
  return person => (person.deleted ? t('formerResident') : person.displayName);
}
