import { routes } from '@doorstep/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '~/common/routes';
import {
  FormSubmit,
  ScrollScreen,
  Text,
  useLeaveGuard,
  useSchemaForm,
  useToast,
} from '~/common/ui';
import {
  useActiveCommunity,
  useMe,
  useMemberships,
  useServices,
  type LocalFile,
} from '~/services';
import { ProfileFields } from '../components/ProfileFields';
import { useProfilePhoto } from '../hooks/useProfilePhoto';

const schema = routes.redeemInvite.body.pick(['displayName', 'unitLabel']);

export function ProfileScreen({
  navigation,
}: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation(['communities', 'common']);
  const { api, session } = useServices();
  const toast = useToast();
  const me = useMe();
  const { community, membership } = useActiveCommunity();
  const inSeveral = useMemberships().length > 1;
  const [choice, choose] = useState<LocalFile | null>();
  const photo = useProfilePhoto(choice, choose);
  const form = useSchemaForm(schema, {
    displayName: me.displayName,
    unitLabel: membership.unitLabel ?? '',
  });
  useLeaveGuard(
    (form.formState.isDirty || choice !== undefined) &&
      !form.formState.isSubmitting,
  );

  const submit = form.submitWith(async ({ displayName, unitLabel }) => {
    await api.call('updateMe', {
      body: { displayName, photoUrl: await photo.upload() },
    });
    await api.call('updateMembership', {
      params: { communityId: community.id },
      body: { unitLabel },
    });
    await session.refresh();
    toast(t('profile.saved'));
    navigation.goBack();
  });

  return (
    <ScrollScreen title={t('profile.title')} subtitle={community.name}>
      <ProfileFields form={form} photo={photo} />
      <FormSubmit form={form} label={t('common:save')} onPress={submit}>
        {inSeveral && (
          <Text variant="small" color="muted" centered>
            {t('profile.everywhere')}
          </Text>
        )}
      </FormSubmit>
    </ScrollScreen>
  );
}
