import { reportInput, reportTargets } from '@doorstep/contract';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '~/common/routes';
import {
  Banner,
  EmptyState,
  FormField,
  FormSubmit,
  OutboxNotice,
  ScrollScreen,
  Stack,
  Text,
  useDraftForm,
  useToast,
} from '~/common/ui';
import { useOutboxItems, useServices } from '~/services';
import { fileReport } from '../service/moderationSync';

export function ReportScreen({
  route,
  navigation,
}: ScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const { targetType, targetId } = route.params;
  const { outbox } = useServices();
  const toast = useToast();
  const unsent = useOutboxItems(fileReport).filter(
    item => item.state !== 'sending' && item.payload.targetId === targetId,
  );
  const { form, clearDraft } = useDraftForm(
    reportInput,
    ['report', targetType, targetId],
    { reason: '' },
  );

  const send = form.submitWith(async ({ reason }) => {
    const clientId = await outbox.add(fileReport, {
      targetType,
      targetId,
      reason,
    });
    const outcome = await outbox.outcome(clientId);
    if (outcome.state === 'refused') {
      await outbox.discard(clientId);
      form.setError('root', { message: outcome.refusal.message });
      return;
    }
    clearDraft();
    toast(
      outcome.state === 'sent' ? t('report.sent') : t('common:outbox.waiting'),
    );
    if (navigation.canGoBack()) navigation.goBack();
  });

  // A link can hold anything.
  if (!reportTargets.includes(targetType)) {
    return (
      <ScrollScreen title={t('report.title')}>
        <EmptyState icon="outlined-flag" title={t('report.unknown')} />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen title={t('report.title')}>
      <Banner
        icon="visibility"
        message={t(
          targetType === 'message' ? 'report.message' : 'report.post',
        )}>
        <Text variant="small">{t('report.passedUp')}</Text>
      </Banner>
      {unsent.map(item => (
        <Stack key={item.clientId} padded gap="xs">
          <Text>{item.payload.reason}</Text>
          <OutboxNotice item={item} />
        </Stack>
      ))}
      <FormField
        form={form}
        name="reason"
        label={t('report.reason')}
        multiline
      />
      <FormSubmit form={form} label={t('report.send')} onPress={send} />
    </ScrollScreen>
  );
}
