import type { Member } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, Icon, ListRow } from '~/common/ui';

interface Props {
  member: Member;
  isMe: boolean;
  /** Undefined unless several members are being selected. */
  selected?: boolean;
  onPress: () => void;
}

export function MemberRow({
  member,
  isMe,
  selected,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation('moderation');
  const isSelecting = selected !== undefined;
  const mark = selected ? 'check-box' : 'check-box-outline-blank';
  return (
    <ListRow
      title={member.displayName}
      subtitle={[
        isMe && t('members.you'),
        member.unitLabel,
        !member.directoryVisible && t('members.hidden'),
      ]
        .filter(Boolean)
        .join(' · ')}
      leading={<Avatar name={member.displayName} photoUrl={member.photoUrl} />}
      trailing={
        <Icon
          name={isSelecting ? mark : 'more-horiz'}
          color={selected ? 'accent' : isSelecting && isMe ? 'border' : 'muted'}
        />
      }
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={selected}
      disabled={isSelecting && isMe}
      onPress={onPress}
      badge={
        member.role === 'referent' && (
          <Badge tone="accent" label={t('members.referent')} />
        )
      }
    />
  );
}
