import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Divider,
  Icon,
  Inline,
  Stack,
  Text,
  useAnnouncement,
  useSheets,
  useToast,
} from '~/common/ui';
import { useAttempt } from '~/common/useAttempt';
import { useMemberships, useServices, type OutboxItem } from '~/services';
import { defineStyles } from '~/styles';
import { useSendConfirmation } from '../hooks/useSendConfirmation';
import { raiseAlert, type UnsentAlert } from '../service/alertsSync';
import { NumbersToCall } from './NumbersToCall';

/** An alert that the server has not confirmed. It must never look like one that it has. */
export function UnsentAlertNotice({
  item,
}: {
  item: OutboxItem<UnsentAlert>;
}): ReactElement {
  const { t } = useTranslation(['alerts', 'common']);
  const styles = useStyles();
  const { outbox } = useServices();
  const { confirm } = useSheets();
  const toast = useToast();
  const confirmSending = useSendConfirmation();
  const { clientId, payload, state, refusal } = item;
  const residence = useMemberships().find(
    ({ community }) => community.id === payload.communityId,
  );

  const reason = {
    sending: t('common:outbox.sending'),
    waiting: item.postponement?.message ?? t('unsent.waiting'),
    cancelling: t('unsent.cancelling'),
    refused: refusal?.message,
  }[state];
  const told = t(
    item.mayHaveArrived ? 'unsent.unconfirmed' : 'unsent.nobodyTold',
  );
  useAnnouncement(`${reason} ${told}`);

  const cancel = useAttempt(async () => {
    const question = {
      title: t('unsent.cancelQuestion'),
      message: t('unsent.cancelMessage'),
      confirmLabel: t('unsent.cancel'),
      cancelLabel: t('unsent.keep'),
      danger: true,
    };
    if (!refusal && !(await confirm(question))) return;
    const result = await outbox.discard(clientId);
    if (result === 'discarded') toast(t('unsent.cancelled'));
    if (result === 'delivered') toast(t('unsent.tooLate'), { tone: 'danger' });
  });

  const widen = useAttempt(async () => {
    const widened = { ...payload, audience: 'all' } as const;
    if (
      residence &&
      (await confirmSending(widened, residence, item.attachment !== null))
    )
      await outbox.edit(raiseAlert, clientId, widened);
  });

  return (
    <>
      <Stack padded style={styles.notice}>
        <Inline style={styles.heading}>
          <Icon
            name={refusal ? 'error-outline' : 'schedule-send'}
            color="warning"
          />
          <Text
            variant="subheading"
            color="warning"
            heading={2}
            style={styles.title}>
            {t(state === 'sending' ? 'unsent.sendingTitle' : 'unsent.title', {
              category: t(`category.${payload.category}`),
            })}
          </Text>
        </Inline>
        <Stack gap="xs" role="alert" aria-live="assertive">
          <Text variant="bodyStrong">{reason}</Text>
          <Text>{told}</Text>
        </Stack>
        {residence && <NumbersToCall community={residence.community} />}
        <Stack gap="xs">
          {payload.description ? (
            <Text variant="small">{payload.description}</Text>
          ) : null}
          <Text variant="small" color="muted">
            {[residence?.community.name, t(`audience.${payload.audience}`)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Stack>
        {state !== 'cancelling' && (
          <Inline>
            {refusal?.code === 'no_referent' && (
              <Button compact label={t('unsent.widen')} onPress={widen.run} />
            )}
            {refusal && (
              <Button
                compact
                variant="outlined"
                label={t('common:retry')}
                onPress={() => void outbox.retry(clientId)}
              />
            )}
            <Button
              compact
              variant="outlined"
              tone="neutral"
              label={t(refusal ? 'common:discard' : 'unsent.cancel')}
              onPress={cancel.run}
            />
          </Inline>
        )}
      </Stack>
      <Divider band />
    </>
  );
}

const useStyles = defineStyles(colors => ({
  notice: { backgroundColor: colors.warningWash },
  heading: { flexWrap: 'nowrap' },
  title: { flex: 1 },
}));
