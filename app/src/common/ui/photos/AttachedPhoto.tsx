import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '~/styles';
import { IconButton } from '../buttons/IconButton';
import { Photo } from './Photo';

interface Props {
  url?: string | null;
  localUri?: string;
  height: number;
  onRemove: () => void;
}

export function AttachedPhoto({
  url,
  localUri,
  height,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Photo
        url={url}
        localUri={localUri}
        label={t('photo.attached')}
        style={{ width: (height * 4) / 3 }}
      />
      <IconButton icon="close" label={t('photo.remove')} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
});
