import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '~/common/ui';
import { useColors } from '~/styles';

interface Props {
  isLoading: boolean;
  /** Scrolling asked for them, and none came. */
  isStuck: boolean;
  onLoad: () => void;
}

/** Heads a thread that goes further back than what is loaded. */
export function EarlierMessages({
  isLoading,
  isStuck,
  onLoad,
}: Props): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const { accent } = useColors();
  return (
    <View style={styles.slot}>
      {isLoading ? (
        <ActivityIndicator color={accent} aria-label={t('common:loading')} />
      ) : (
        <Button
          compact
          variant="plain"
          label={t('thread.earlier')}
          onPress={onLoad}
          // Tab into the thread would otherwise jump up here, from wherever the reader is.
          tabIndex={isStuck ? 0 : -1}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
