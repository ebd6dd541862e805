import type { Person } from '@doorstep/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Inline } from '~/common/ui';
import { useMe } from '~/services';

interface Props {
  communityId: string;
  people: (Person | null)[];
}

/** Hiding one message seldom settles a quarrel: a word with each side may. */
export function MessageButtons({ communityId, people }: Props): ReactElement {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const me = useMe();
  return (
    <Inline>
      {people.map((person, at) =>
        person && !person.deleted && person.id !== me.id ? (
          <Button
            key={at}
            compact
            variant="outlined"
            icon="chat-bubble-outline"
            label={t('reports.message', { name: person.displayName })}
            onPress={() =>
              navigation.navigate('Thread', {
                communityId,
                userId: person.id,
                name: person.displayName,
              })
            }
          />
        ) : null,
      )}
    </Inline>
  );
}
