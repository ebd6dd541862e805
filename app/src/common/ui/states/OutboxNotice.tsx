import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices, type OutboxItem } from '~/services';
import { space } from '~/styles';
import { Button } from '../buttons/Button';
import { Icon } from '../icons/Icon';
import { Inline } from '../layout/Stack';
import { useToast } from '../overlays/Toasts';
import { Text } from '../typography/Text';
import { spokenAtOnce, useAnnouncement } from './useAnnouncement';

interface Props {
  item: Pick<OutboxItem, 'clientId' | 'state' | 'refusal' | 'postponement'>;
  onEdit?: () => void;
}

/** Where an unsent item stands, with what its author can do about it. */
export function OutboxNotice({ item, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useServices();
  const toast = useToast();
  const refused = item.state === 'refused';
  const text =
    item.state === 'refused'
      ? item.refusal?.message
      : (item.state === 'waiting' && item.postponement?.message) ||
        t(`outbox.${item.state}`);
  const ink = refused ? 'danger' : 'muted';
  useAnnouncement(text);

  async function discard(): Promise<void> {
    if ((await outbox.discard(item.clientId)) === 'delivered')
      toast(t('outbox.alreadySent'));
  }

  return (
    <View style={styles.notice}>
      <View
        aria-live="polite"
        {...(refused && spokenAtOnce)}
        style={styles.status}>
        <Icon
          name={refused ? 'error-outline' : 'schedule'}
          size={16}
          color={ink}
        />
        <Text variant="small" color={ink} style={styles.text}>
          {text}
        </Text>
      </View>
      {(refused || item.state === 'waiting') && (
        <Inline>
          {refused && (
            <Button
              compact
              variant="outlined"
              label={t('retry')}
              onPress={() => void outbox.retry(item.clientId)}
            />
          )}
          {onEdit && (
            <Button
              compact
              variant="outlined"
              tone="neutral"
              label={t('edit')}
              onPress={onEdit}
            />
          )}
          <Button
            compact
            variant="outlined"
            tone="neutral"
            label={t('discard')}
            onPress={() => void discard()}
          />
        </Inline>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.s },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  text: { flexShrink: 1 },
});
