import type { Member } from '@doorstep/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chips,
  Divider,
  EmptyState,
  IconButton,
  List,
  Screen,
  SearchField,
  Stack,
  usePageItems,
  useSettled,
} from '~/common/ui';
import { useActiveCommunity, useMe } from '~/services';
import { FormerMemberRow } from '../components/FormerMemberRow';
import { MemberRow } from '../components/MemberRow';
import { RemovalNotice } from '../components/RemovalNotice';
import { useMemberMenu } from '../hooks/useMemberMenu';
import { useMemberRemoval } from '../hooks/useMemberRemoval';
import { useMembers } from '../hooks/useMembers';

const statuses = ['active', 'removed'] as const;

function without(members: Member[], { userId }: Member): Member[] {
  return members.filter(member => member.userId !== userId);
}

export function MembersScreen(): ReactElement {
  const { community } = useActiveCommunity();
  const { t } = useTranslation('moderation');
  const me = useMe();
  const [status, setStatus] = useState<Member['status']>('active');
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim());
  const query = useMembers(community.id, status, search);
  const members = usePageItems(query);

  // Whole members rather than ids, so that a selection outlives the search that found them.
  const [selection, setSelection] = useState<Member[] | null>(null);
  const removal = useMemberRemoval(community.id, member =>
    setSelection(current => {
      const rest = without(current ?? [], member);
      return rest.length > 0 ? rest : null;
    }),
  );
  const openMenu = useMemberMenu(community, removal.remove);

  function renderMember(member: Member): ReactElement {
    if (member.status === 'removed') return <FormerMemberRow member={member} />;
    const selected = selection?.some(({ userId }) => userId === member.userId);
    const onPress = (): void =>
      selection
        ? setSelection(
            selected ? without(selection, member) : [...selection, member],
          )
        : openMenu(member);
    return (
      <MemberRow
        member={member}
        isMe={member.userId === me.id}
        selected={selected}
        onPress={onPress}
      />
    );
  }

  return (
    <Screen
      title={t('members.title')}
      subtitle={community.name}
      actions={
        status === 'active' && (
          <IconButton
            icon={selection ? 'close' : 'checklist'}
            label={t(selection ? 'members.stopSelecting' : 'members.select')}
            onPress={() => setSelection(selection ? null : [])}
          />
        )
      }
      footer={
        selection && (
          <>
            <Divider />
            <Stack padded>
              <Button
                tone="danger"
                label={t('members.removeSelected', {
                  number: selection.length,
                })}
                disabled={selection.length === 0}
                busy={removal.isRunning}
                onPress={() => void removal.remove(selection)}
              />
            </Stack>
          </>
        )
      }>
      <SearchField
        label={t('members.search')}
        value={typed}
        onChangeText={setTyped}
      />
      {!selection && (
        <Chips
          label={t('members.filter')}
          options={statuses.map(value => ({
            value,
            label: t(`members.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      )}
      {removal.result && (
        <RemovalNotice
          result={removal.result}
          onDismiss={removal.dismissResult}
        />
      )}
      <List
        query={query}
        items={members}
        keyExtractor={member => member.userId}
        renderItem={renderMember}
        empty={
          search ? (
            <EmptyState
              icon="search-off"
              title={t('members.noMatch')}
              message={t('members.noMatchHint')}
            />
          ) : (
            <EmptyState icon="group" title={t('members.noneRemoved')} />
          )
        }
      />
    </Screen>
  );
}
