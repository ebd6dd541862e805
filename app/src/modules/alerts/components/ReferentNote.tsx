import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack, Text } from '~/common/ui';
import { defineStyles, radius, space } from '~/styles';

export function ReferentNote({
  note,
  lines,
}: {
  note: string;
  lines?: number;
}): ReactElement {
  const { t } = useTranslation('alerts');
  return (
    <Stack gap="xs" style={useStyles().note}>
      <Text variant="captionStrong" color="muted">
        {t('detail.note')}
      </Text>
      <Text numberOfLines={lines}>{note}</Text>
    </Stack>
  );
}

const useStyles = defineStyles(colors => ({
  note: {
    padding: space.m,
    borderRadius: radius.small,
    backgroundColor: colors.inset,
  },
}));
