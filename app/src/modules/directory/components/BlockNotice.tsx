import type { Person } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '~/common/ui';
import { useBlocking } from '../hooks/useBlocking';

interface Props {
  person: Person;
  /** Whether it is the reader who blocked. */
  isOwn: boolean;
}

/** Stands where a composer was. Whoever is blocked reads only that the other is unavailable. */
export function BlockNotice({ person, isOwn }: Props): ReactElement {
  const { t } = useTranslation('directory');
  const { unblock } = useBlocking();
  return (
    <Banner
      tone="neutral"
      icon="lock-outline"
      announced
      message={t(isOwn ? 'block.byYou' : 'block.unavailable', {
        name: person.displayName,
      })}>
      {isOwn && (
        <Button
          compact
          variant="outlined"
          label={t('block.undo')}
          onPress={() => void unblock(person)}
        />
      )}
    </Banner>
  );
}
