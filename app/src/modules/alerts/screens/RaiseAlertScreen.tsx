import {
  alertCategories,
  alertInput,
  type AlertInput,
} from '@doorstep/contract';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '~/common/routes';
import {
  Banner,
  Divider,
  FormChoice,
  FormField,
  FormSubmit,
  PhotoField,
  ScrollScreen,
  useDraftForm,
  useToast,
  type Scroller,
} from '~/common/ui';
import { useFreshCounts } from '~/modules/communities';
import { communityKey, useActiveCommunity, useServices } from '~/services';
import { CallButton } from '../components/CallButton';
import { useSendConfirmation } from '../hooks/useSendConfirmation';
import { raiseAlert } from '../service/alertsSync';
import { categoryIcons } from '../utils/looks';

const blank: Partial<AlertInput> = { description: '', audience: 'all' };

export function RaiseAlertScreen({
  navigation,
}: ScreenProps<'AlertNew'>): ReactElement {
  const residence = useActiveCommunity();
  const { t } = useTranslation('alerts');
  const { community } = residence;
  const { outbox } = useServices();
  const toast = useToast();
  const confirmSending = useSendConfirmation();
  useFreshCounts();
  const {
    form,
    file: photo = null,
    setFile,
    clearDraft,
  } = useDraftForm(
    alertInput,
    communityKey(community.id, 'alerts', 'draft'),
    blank,
  );
  const hasReferent = community.referentCount > 0;

  // Continue is always in reach, so the choice that it refuses may be out of view.
  const scroller = useRef<Scroller>(null);
  const { errors, submitCount } = form.formState;
  const fault = errors.category ? 'category' : errors.audience && 'audience';
  useEffect(() => {
    if (fault === 'category')
      scroller.current?.scrollTo({ y: 0, animated: false });
    if (fault === 'audience')
      scroller.current?.scrollToEnd({ animated: false });
  }, [fault, submitCount]);

  const submit = form.submitWith(async alert => {
    if (alert.audience === 'referent' && !hasReferent) {
      form.setError('audience', { message: t('form.noReferent') });
      return;
    }
    if (!(await confirmSending(alert, residence, photo !== null))) return;
    const clientId = await outbox.add(
      raiseAlert,
      { ...alert, communityId: community.id, writtenAt: Date.now() },
      { attachment: photo },
    );
    clearDraft();
    navigation.popTo('Alerts');
    if ((await outbox.outcome(clientId)).state === 'sent')
      toast(t('sent'), { icon: 'check' });
  });

  return (
    <ScrollScreen
      scroller={scroller}
      title={t('raise')}
      subtitle={community.name}
      footer={
        <FormSubmit
          form={form}
          tone="danger"
          label={t('form.continue')}
          onPress={submit}
        />
      }>
      <Banner
        tone="danger"
        title={t('emergency.title')}
        message={t('emergency.message')}>
        <CallButton number={community.emergencyNumber} />
      </Banner>
      <FormChoice
        form={form}
        name="category"
        label={t('form.category')}
        options={alertCategories.map(value => ({
          value,
          label: t(`category.${value}`),
          icon: categoryIcons[value],
        }))}
      />
      <FormField
        form={form}
        name="description"
        label={t('form.description')}
        placeholder={t('form.descriptionExample')}
        optional
        multiline
      />
      <PhotoField photo={photo} onChange={setFile} />
      <Divider />
      <FormChoice
        form={form}
        name="audience"
        label={t('form.audience')}
        options={[
          { value: 'all', label: t('audience.all'), hint: t('form.allHint') },
          {
            value: 'referent',
            label: t('audience.referent'),
            hint: t(hasReferent ? 'form.referentHint' : 'form.noReferent'),
            disabled: !hasReferent,
          },
        ]}
      />
    </ScrollScreen>
  );
}
