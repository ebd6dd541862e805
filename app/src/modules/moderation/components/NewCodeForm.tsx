import { field, limits, routes } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField, FormSubmit, useSchemaForm, useToast } from '~/common/ui';
import { refreshQueries, useServices } from '~/services';
import { adminKeys } from '../service/adminKeys';

const dayMs = 24 * 60 * 60 * 1000;
const newCodeInput = routes.createInvite.body
  .pick(['maxUses'])
  .shape({ days: field.wholeNumber(1, limits.inviteMaxDays).defined() });

export function NewCodeForm({
  communityId,
}: {
  communityId: string;
}): ReactElement {
  const { t } = useTranslation('moderation');
  const { api, clock, queryClient } = useServices();
  const toast = useToast();
  const form = useSchemaForm(newCodeInput, {
    maxUses: limits.inviteDefaultUses,
    days: limits.inviteDefaultDays,
  });

  const create = form.submitWith(async ({ maxUses, days }) => {
    // A minute short: the server's time is known only roughly, and the longest life must still pass.
    const expiresAt = new Date(
      clock.now() + days * dayMs - 60_000,
    ).toISOString();
    const { code } = await api.call('createInvite', {
      params: { communityId },
      body: { maxUses, expiresAt },
    });
    toast(t('codes.created', { code }), { icon: 'check' });
    await refreshQueries(queryClient, adminKeys.codes(communityId));
  });

  return (
    <>
      <FormField
        form={form}
        name="maxUses"
        numeric
        label={t('codes.maxUses')}
        hint={t('codes.maxUsesHint')}
      />
      <FormField
        form={form}
        name="days"
        numeric
        label={t('codes.days')}
        onSubmitEditing={create}
      />
      <FormSubmit form={form} label={t('codes.create')} onPress={create} />
    </>
  );
}
