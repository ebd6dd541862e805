import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, EmptyState, List, ListRow, Screen } from '~/common/ui';
import { useBlockedPeople } from '../hooks/useBlockedPeople';
import { useBlocking } from '../hooks/useBlocking';

export function BlockedScreen(): ReactElement {
  const { t } = useTranslation('directory');
  const { query, people } = useBlockedPeople();
  const { unblock } = useBlocking();
  return (
    <Screen title={t('blocked.title')}>
      <List
        query={query}
        items={people}
        keyExtractor={person => person.id}
        empty={
          <EmptyState
            icon="block"
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
          />
        }
        renderItem={person => (
          <ListRow
            title={person.displayName}
            leading={
              <Avatar name={person.displayName} photoUrl={person.photoUrl} />
            }
            action={
              <Button
                compact
                variant="outlined"
                label={t('block.undo')}
                aria-label={t('block.undoNamed', { name: person.displayName })}
                onPress={() => void unblock(person)}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
