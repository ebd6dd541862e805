import {
  infoEntryInput,
  type InfoEntryInput,
  type InfoSection,
} from '@doorstep/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup, FormField, FormSubmit, useDraftForm } from '~/common/ui';
import { useDates } from '~/i18n';
import { communityKey, type LocalFile } from '~/services';
import { useSaveEntry } from '../hooks/useSaveEntry';
import type { ShownEntry } from '../hooks/useShownEntries';
import { sectionLayouts } from '../utils/sections';
import { FileField } from './FileField';

interface Props {
  communityId: string;
  section: InfoSection;
  entry?: ShownEntry;
}

const weekdays = [1, 2, 3, 4, 5, 6, 7];
const noWeekday = 0;

export function EntryForm({
  communityId,
  section,
  entry,
}: Props): ReactElement {
  const { t } = useTranslation(['info', 'common']);
  const navigation = useNavigation();
  const dates = useDates();
  const save = useSaveEntry(communityId, entry);
  // Kept from the first render: the item leaves the outbox if it is sent meanwhile.
  const [queuedFile] = useState(entry?.unsent?.item.attachment ?? null);
  const {
    form,
    file = queuedFile,
    setFile,
    clearDraft,
  } = useDraftForm(
    infoEntryInput,
    // A draft of an older version must not undo what another referent saved since.
    communityKey(
      communityId,
      'info',
      'form',
      entry?.id ?? section,
      entry?.stored?.updatedAt,
    ),
    entry?.values ?? { section, title: '' },
  );
  const { body, extra } = sectionLayouts[section];
  const storedName = form.watch('fileUrl')
    ? (entry?.stored?.fileName ?? null)
    : null;

  function attach(picked: LocalFile | null): void {
    setFile(picked);
    form.setValue('fileUrl', null, { shouldValidate: true });
    if (picked && !form.getValues('title')) {
      form.setValue('title', picked.name.replace(/\.\w+$/, ''), {
        shouldValidate: true,
      });
    }
  }

  async function submit(values: InfoEntryInput): Promise<void> {
    if (section === 'documents' && !file && !values.fileUrl) {
      form.setError('fileUrl', { message: t('form.fileNeeded') });
      return;
    }
    await save(values, file);
    clearDraft();
    navigation.goBack();
  }

  return (
    <>
      <FormField
        form={form}
        name="title"
        label={t('form.title')}
        placeholder={t('form.forExample', {
          example: t(`form.examples.${section}`),
        })}
      />
      {extra === 'phone' && (
        <FormField
          form={form}
          name="phone"
          label={t('form.phone')}
          optional
          inputMode="tel"
        />
      )}
      {body === 'code' ? (
        <FormField
          form={form}
          name="body"
          label={t('form.code')}
          hint={t('form.codeHint')}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      ) : (
        <FormField
          form={form}
          name="body"
          label={t(`form.${body}`)}
          optional
          multiline
        />
      )}
      {extra === 'weekday' && (
        <ChoiceGroup
          label={t('form.weekday')}
          options={[
            ...weekdays.map(value => ({ value, label: dates.weekday(value) })),
            { value: noWeekday, label: t('form.noWeekday') },
          ]}
          value={form.watch('weekday') ?? noWeekday}
          onChange={weekday => form.setValue('weekday', weekday || null)}
        />
      )}
      {extra === 'file' && (
        <FileField
          name={file?.name ?? storedName}
          error={form.formState.errors.fileUrl?.message}
          onChange={attach}
        />
      )}
      <FormSubmit
        form={form}
        label={t('common:save')}
        onPress={form.submitWith(submit)}
      />
    </>
  );
}
