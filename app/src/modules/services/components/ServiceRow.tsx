import type { Service } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Divider,
  Icon,
  Inline,
  Stack,
  Tappable,
  Text,
  useToast,
} from '~/common/ui';
import { openExternal } from '~/services';
import { size, space } from '~/styles';

const webAddress = /^https?:\/\//i;

export function ServiceRow({ service }: { service: Service }): ReactElement {
  const { t } = useTranslation('services');
  const toast = useToast();

  async function open(): Promise<void> {
    const opened =
      webAddress.test(service.url) && (await openExternal(service.url));
    if (!opened) toast(t('cannotOpen'), { tone: 'danger' });
  }

  return (
    <View>
      <Tappable
        role="link"
        accessibilityHint={t('opensOutside')}
        onPress={() => void open()}
        style={styles.row}>
        <Stack gap="xs" style={styles.words}>
          <Text variant="small" color="muted">
            {service.category}
          </Text>
          <Text variant="subheading">{service.name}</Text>
          {service.description ? <Text>{service.description}</Text> : null}
          <Inline style={styles.labels}>
            <Badge
              tone={service.isPaid ? 'neutral' : 'success'}
              label={t(service.isPaid ? 'paid' : 'free')}
            />
            {service.isDeal && (
              <Badge tone="warning" icon="local-offer" label={t('deal')} />
            )}
          </Inline>
        </Stack>
        <Icon name="open-in-new" size={20} />
      </Tappable>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.m, padding: size.gutter },
  words: { flex: 1 },
  labels: { marginTop: space.xs },
});
