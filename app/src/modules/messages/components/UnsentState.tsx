import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Text } from '~/common/ui';
import type { UnsentMessage } from '../utils/entries';

/** Takes the place of a message's time until the server has it. */
export function UnsentState({
  item: { state, progress },
}: {
  item: UnsentMessage;
}): ReactElement {
  const { t } = useTranslation('messages', { keyPrefix: 'state' });
  const isRefused = state === 'refused';
  const color = isRefused ? 'danger' : 'muted';
  const onItsWay =
    progress === null
      ? t('sending')
      : t('uploading', { percent: Math.round(progress * 100) });
  return (
    <>
      <Text
        variant="caption"
        color={color}
        selectable={false}
        style={styles.text}>
        {isRefused ? t('refused') : onItsWay}
      </Text>
      <Icon
        name={isRefused ? 'error-outline' : 'schedule'}
        size={14}
        color={color}
      />
    </>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
