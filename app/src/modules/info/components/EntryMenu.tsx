import type { InfoEntry } from '@doorstep/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, useSheets } from '~/common/ui';
import { useServices } from '~/services';
import { deleteEntry } from '../service/infoSync';

export function EntryMenu({ entry }: { entry: InfoEntry }): ReactElement {
  const { t } = useTranslation(['info', 'common']);
  const navigation = useNavigation();
  const { confirm, showMenu } = useSheets();
  const { outbox } = useServices();
  const { id: entryId, communityId, title } = entry;

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('confirmDelete.title', { title }),
      message: t('confirmDelete.message'),
      confirmLabel: t('common:delete'),
      danger: true,
    });
    if (agreed) await outbox.add(deleteEntry, { communityId, entryId });
  }

  function open(): void {
    showMenu({
      title,
      actions: [
        {
          icon: 'edit',
          label: t('common:edit'),
          onPress: () => navigation.navigate('InfoForm', { entryId }),
        },
        {
          icon: 'delete-outline',
          label: t('common:delete'),
          danger: true,
          onPress: remove,
        },
      ],
    });
  }

  return (
    <IconButton
      icon="more-horiz"
      color="muted"
      label={t('options', { title })}
      onPress={open}
    />
  );
}
