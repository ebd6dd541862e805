import type { Alert } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AuthorLine,
  Badge,
  Icon,
  Inline,
  Stack,
  Text,
  usePersonName,
} from '~/common/ui';
import { useDates } from '~/i18n';
import { categoryIcons, statusTones } from '../utils/looks';

/** Who raised what, when, and where it stands: the top of a card and of the detail. */
export function AlertSummary({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation('alerts');
  const dates = useDates();
  const nameOf = usePersonName();
  const when = (moment: string): string =>
    [...new Set([dates.recent(moment), dates.time(moment)])].join(' ');
  const tone = statusTones[alert.status];
  return (
    <Stack>
      <AuthorLine
        name={nameOf(alert.author)}
        photoUrl={alert.author.photoUrl}
        detail={`${when(alert.createdAt)} · ${t(`audience.${alert.audience}`)}`}
      />
      <Inline>
        <Icon
          name={categoryIcons[alert.category]}
          color={alert.status === 'resolved' ? 'muted' : 'danger'}
        />
        <Text variant="heading" style={styles.category}>
          {t(`category.${alert.category}`)}
        </Text>
        <Badge tone={tone} label={t(`status.${alert.status}`)} />
      </Inline>
      {alert.raisedAt ? (
        <Text variant="smallStrong" color="warning">
          {t('detail.late', {
            raised: when(alert.raisedAt),
            arrived: when(alert.createdAt),
          })}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ category: { flexShrink: 1 } });
