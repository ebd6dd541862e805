import type { Role } from '@doorstep/contract';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Chips,
  EmptyState,
  errorCode,
  IconButton,
  List,
  Screen,
  SearchField,
  usePageItems,
  useSettled,
} from '~/common/ui';
import { useActiveCommunity, useIsOffline } from '~/services';
import { NeighbourRow } from '../components/NeighbourRow';
import { useDirectoryPages } from '../hooks/useDirectoryPages';
import { useSavedMatches } from '../hooks/useSavedMatches';

const typingPauseMs = 80;

export function DirectoryScreen(): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation('directory');
  const { community, membership } = useActiveCommunity();
  const [typed, setTyped] = useState('');
  const [role, setRole] = useState<Role | null>(null);
  const filter = {
    q: useSettled(typed.trim(), typingPauseMs) || undefined,
    role: role ?? undefined,
  };
  const filtered = Boolean(filter.q ?? filter.role);

  const everyone = useDirectoryPages(community.id);
  const found = useDirectoryPages(community.id, filter);
  const unreachable = useIsOffline() || Boolean(errorCode(found.error));
  const savedMatches = useSavedMatches(
    usePageItems(everyone),
    filter,
    filtered && unreachable && everyone.data !== undefined,
  );
  const foundEntries = usePageItems(found);

  const open = useCallback(
    (userId: string) => navigation.navigate('Neighbour', { userId }),
    [navigation],
  );
  const editProfile = (): void => navigation.navigate('Profile');
  const emptyCase = filter.q ? 'noMatch' : role ? 'noReferent' : 'empty';

  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton
          icon="manage-accounts"
          label={t('profile.edit')}
          onPress={editProfile}
        />
      }>
      <SearchField label={t('search')} value={typed} onChangeText={setTyped} />
      <Chips
        label={t('filter.label')}
        value={role}
        onChange={setRole}
        options={[
          { value: null, label: t('filter.everyone') },
          { value: 'referent', label: t('filter.referents') },
        ]}
      />
      <List
        // Each search starts at the top.
        key={filtered ? 'found' : 'everyone'}
        query={savedMatches ? { ...everyone, hasNextPage: false } : found}
        items={savedMatches ?? foundEntries}
        keyExtractor={entry => entry.userId}
        renderItem={entry => (
          <NeighbourRow
            entry={entry}
            isMe={entry.userId === membership.userId}
            onOpen={open}
          />
        )}
        keyboardDismissMode="on-drag"
        header={
          <>
            {savedMatches && everyone.hasNextPage && (
              <Banner tone="neutral" icon="cloud-off" message={t('partial')} />
            )}
            {!filtered && !membership.directoryVisible && (
              <Banner
                tone="neutral"
                icon="visibility-off"
                message={t('hiddenYourself')}
                onPress={editProfile}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            icon="person-search"
            title={t(`${emptyCase}.title`)}
            message={t(`${emptyCase}.message`)}
          />
        }
      />
    </Screen>
  );
}
