import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Stack, Text } from '~/common/ui';
import { defineStyles } from '~/styles';

export function UploadProgress({
  fraction,
}: {
  fraction: number;
}): ReactElement {
  const { t } = useTranslation('info');
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  const label = t('uploading', { percent });
  return (
    <Stack
      gap="xs"
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      <Text variant="small" color="muted">
        {label}
      </Text>
    </Stack>
  );
}

const useStyles = defineStyles(colors => ({
  track: {
    height: 4,
    borderRadius: 2,
    overflow: 'hidden',
    backgroundColor: colors.band,
  },
  done: { height: 4, backgroundColor: colors.accent },
}));
