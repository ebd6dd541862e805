import { newsInput, type NewsInput } from '@doorstep/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormField,
  FormSubmit,
  PhotoField,
  ToggleRow,
  useDraftForm,
} from '~/common/ui';
import { communityKey, type LocalFile } from '~/services';
import { useSaveNews, type EditTarget } from '../hooks/useSaveNews';
import { StartField } from './StartField';

interface Props extends EditTarget {
  communityId: string;
  initial?: NewsInput;
  editedAt?: string | null;
  attachment?: LocalFile | null;
}

export function NewsForm({
  communityId,
  initial,
  editedAt,
  attachment = null,
  ...target
}: Props): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const navigation = useNavigation();
  const save = useSaveNews(communityId, target);
  // Kept from the first render: the item leaves the outbox if it is sent meanwhile.
  const [queuedPhoto] = useState(attachment);
  const {
    form,
    file: photo = queuedPhoto,
    setFile,
    clearDraft,
  } = useDraftForm(
    newsInput,
    // A draft of an older version must not undo what another referent saved since.
    communityKey(
      communityId,
      'feed',
      'form',
      target.itemId ?? target.unsentId ?? 'new',
      editedAt,
    ),
    initial ?? { title: '' },
  );
  const [isEvent, setIsEvent] = useState(Boolean(form.getValues('eventStart')));

  async function submit(news: NewsInput): Promise<void> {
    if (isEvent && !news.eventStart) {
      form.setError('eventStart', { message: t('form.startNeeded') });
      return;
    }
    await save(
      isEvent ? news : { ...news, eventStart: null, place: null },
      photo,
    );
    clearDraft();
    navigation.goBack();
  }

  return (
    <>
      <FormField form={form} name="title" label={t('form.title')} />
      <FormField
        form={form}
        name="body"
        label={t('form.body')}
        optional
        multiline
      />
      <ToggleRow
        icon="event"
        label={t('form.isEvent')}
        value={isEvent}
        onChange={setIsEvent}
      />
      {isEvent && (
        <>
          <StartField
            value={form.watch('eventStart') ?? null}
            error={form.formState.errors.eventStart?.message}
            onChange={start =>
              form.setValue('eventStart', start, { shouldValidate: true })
            }
          />
          <FormField
            form={form}
            name="place"
            label={t('form.place')}
            optional
          />
        </>
      )}
      <PhotoField
        photo={photo}
        storedUrl={form.watch('imageUrl')}
        onChange={picked => {
          setFile(picked);
          form.setValue('imageUrl', null);
        }}
      />
      <FormSubmit
        form={form}
        label={t(initial ? 'common:save' : 'form.publish')}
        onPress={form.submitWith(submit)}
      />
    </>
  );
}
