import { routes } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Button,
  Divider,
  FormSubmit,
  FormToggle,
  SectionTitle,
  Stack,
  Text,
  useDraftForm,
} from '~/common/ui';
import { useMe, useServices } from '~/services';
import { space } from '~/styles';
import { useProfilePhoto } from '../hooks/useProfilePhoto';
import type { Invitation } from './CodeForm';
import { ProfileFields } from './ProfileFields';

const schema = routes.redeemInvite.body.omit(['code', 'photoUrl']);

interface Props {
  invitation: Invitation;
  onJoined: () => Promise<void>;
  onCancel: () => void;
}

/** Shows where the code leads, and sets up the profile in the same step. */
export function JoinForm({
  invitation: { code, community },
  onJoined,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation('communities');
  const { api } = useServices();
  const { displayName } = useMe();
  const { form, file, setFile, clearDraft } = useDraftForm(
    schema,
    ['join', community.id],
    {
      displayName,
      unitLabel: '',
      directoryVisible: true,
      notifyHelp: true,
    },
  );
  const photo = useProfilePhoto(file, setFile);
  const submit = form.submitWith(async profile => {
    await api.call('redeemInvite', {
      body: { ...profile, code, photoUrl: await photo.upload() },
    });
    clearDraft();
    await onJoined();
  });
  return (
    <>
      <Stack padded gap="xs" style={styles.community}>
        <Avatar icon="apartment" size={56} />
        <Text variant="title" heading={2} centered style={styles.name}>
          {community.name}
        </Text>
        <Text color="muted" centered style={styles.words}>
          {`${t(`types.${community.type}`)} · ${community.city}`}
        </Text>
      </Stack>
      <Divider band />
      <SectionTitle title={t('join.profile')} />
      <ProfileFields form={form} photo={photo} />
      <FormToggle
        form={form}
        name="directoryVisible"
        label={t('profile.visible')}
        hint={t('profile.visibleHint')}
      />
      <FormToggle
        form={form}
        name="notifyHelp"
        label={t('profile.notifyHelp')}
      />
      <FormSubmit form={form} label={t('join.confirm')} onPress={submit}>
        <Button
          variant="plain"
          label={t('join.otherCode')}
          onPress={onCancel}
        />
      </FormSubmit>
    </>
  );
}

const styles = StyleSheet.create({
  community: { alignItems: 'center', paddingVertical: space.xl },
  name: { maxWidth: '100%', marginTop: space.s },
  words: { maxWidth: '100%' },
});
