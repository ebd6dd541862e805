import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OutboxNotice, Stack, Text } from '~/common/ui';
import type { OutboxItem } from '~/services';

interface Props {
  itemId: string;
  item: OutboxItem<unknown>;
  isEdit: boolean;
}

export function ChangeNotice({ itemId, item, isEdit }: Props): ReactElement {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  return (
    <Stack gap="xs">
      <Text variant="smallStrong">
        {t(isEdit ? 'unsent.edit' : 'unsent.hide')}
      </Text>
      <OutboxNotice
        item={item}
        onEdit={
          isEdit ? () => navigation.navigate('NewsForm', { itemId }) : undefined
        }
      />
    </Stack>
  );
}
