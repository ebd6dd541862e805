import type { DirectoryEntry } from '@doorstep/contract';
import { memo, type ReactElement } from 'react';
import { Avatar, Badge, ListRow } from '~/common/ui';
import { useRowTranslation } from '~/i18n';

interface Props {
  entry: DirectoryEntry;
  isMe: boolean;
  onOpen: (userId: string) => void;
}

export const NeighbourRow = memo(function NeighbourRow({
  entry,
  isMe,
  onOpen,
}: Props): ReactElement {
  const t = useRowTranslation('directory');
  const { displayName, unitLabel, skills, role } = entry;
  const name = isMe ? t('you', { name: displayName }) : displayName;
  const badge = role === 'referent' ? t('role.referent') : null;
  const details = [unitLabel, skills.join(', ')].filter(Boolean).join(' · ');
  return (
    <ListRow
      aria-label={[name, badge, details].filter(Boolean).join(', ')}
      leading={<Avatar name={displayName} photoUrl={entry.photoUrl} />}
      title={name}
      badge={badge && <Badge label={badge} tone="accent" />}
      subtitle={details}
      onPress={() => onOpen(entry.userId)}
    />
  );
});
