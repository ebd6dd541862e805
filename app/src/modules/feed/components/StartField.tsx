import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldError, Text } from '~/common/ui';
import { useActiveCommunity } from '~/services';
import { defineStyles, size, space } from '~/styles';
import type { StartInputProps } from '../types';
import { StartInput } from './StartInput';

export function StartField({
  error,
  ...input
}: Omit<StartInputProps, 'label'> & { error?: string }): ReactElement {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const { city } = useActiveCommunity().community;
  return (
    <View style={styles.band}>
      <Text variant="smallStrong" color={error ? 'danger' : 'muted'}>
        {t('form.start')}
      </Text>
      <StartInput label={t('form.start')} {...input} />
      <FieldError message={error} />
      {!error && (
        <Text variant="small" color="muted">
          {t('form.startHint', { city })}
        </Text>
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  band: {
    paddingHorizontal: size.gutter,
    paddingVertical: space.m,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
}));
