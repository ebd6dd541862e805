import { helpRequestInput, helpTypes } from '@doorstep/contract';
import type { QueryKey } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  FormChoice,
  FormField,
  IconButton,
  PhotoField,
  ScrollScreen,
  useDraftForm,
} from '~/common/ui';
import type { LocalFile } from '~/services';
import { size, space, useIsCramped } from '~/styles';
import type { RequestText } from '../types';
import { SimilarRequests } from './SimilarRequests';

export interface FormPhoto {
  /** One that is still on the device. */
  file: LocalFile | null;
  /** One that the request already has. */
  storedUrl: string | null;
}

interface Props {
  title: string;
  submitLabel: string;
  draftKey: QueryKey;
  initial: RequestText;
  initialPhoto: FormPhoto;
  /** The community in which to look for earlier requests on the same subject. */
  suggestFrom?: string;
  onSubmit: (text: RequestText, photo: FormPhoto) => Promise<void>;
  onDone: () => void;
  children?: ReactNode;
}

const schema = helpRequestInput.omit(['photoUrl']);
const typeIcons = {
  recommendation: 'lightbulb-outline',
  service: 'handyman',
} as const;

/** Asks or edits. What is typed is a draft until it is submitted. */
export function RequestForm({
  title,
  submitLabel,
  draftKey,
  initial,
  initialPhoto,
  suggestFrom,
  onSubmit,
  onDone,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('help');
  const { form, file, setFile, clearDraft } = useDraftForm(
    schema,
    draftKey,
    initial,
  );
  const [restored, setRestored] = useState(() => {
    const kept = form.getValues();
    return (
      file !== undefined ||
      kept.title !== initial.title ||
      (kept.body || null) !== initial.body
    );
  });
  const cramped = useIsCramped();
  const photo = file === undefined ? initialPhoto : { file, storedUrl: null };
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const typedTitle = useWatch({ control: form.control, name: 'title' });

  function discardDraft(): void {
    form.reset(initial);
    clearDraft();
    setRestored(false);
  }

  const submit = form.submitWith(async ({ type, title, body }) => {
    await onSubmit(
      { type, title: title.replace(/\s*\n\s*/g, ' '), body: body ?? null },
      photo,
    );
    clearDraft();
    onDone();
  });

  return (
    <ScrollScreen
      title={title}
      // In the bar, where the keyboard never covers it.
      actions={
        cramped ? (
          <IconButton
            icon="send"
            color="accent"
            label={submitLabel}
            onPress={submit}
          />
        ) : (
          <View style={styles.submit}>
            <Button
              compact
              label={submitLabel}
              busy={isSubmitting}
              onPress={submit}
            />
          </View>
        )
      }>
      {errors.root?.message ? (
        <Banner tone="danger" message={errors.root.message} announced />
      ) : null}
      {restored && (
        <Banner icon="history" message={t('ask.draftKept')}>
          <Button
            compact
            variant="outlined"
            tone="neutral"
            label={t('ask.discardDraft')}
            onPress={discardDraft}
          />
        </Banner>
      )}
      <FormField
        form={form}
        name="title"
        label={t('ask.titleLabel')}
        placeholder={t('ask.titlePlaceholder')}
        autoFocus={suggestFrom !== undefined}
        enterKeyHint="next"
        // It wraps, so that all 80 characters stay in sight, but Return moves on.
        multiline
        style={styles.title}
        submitBehavior="submit"
        blurOnSubmit
        onSubmitEditing={() => form.setFocus('body')}
      />
      {suggestFrom && (
        <SimilarRequests communityId={suggestFrom} title={typedTitle} />
      )}
      <FormField
        form={form}
        name="body"
        label={t('ask.bodyLabel')}
        placeholder={t('ask.bodyPlaceholder')}
        optional
        multiline
      />
      <PhotoField
        photo={photo.file}
        storedUrl={photo.storedUrl}
        onChange={setFile}
      />
      <FormChoice
        form={form}
        name="type"
        label={t('ask.typeLabel')}
        options={helpTypes.map(value => ({
          value,
          icon: typeIcons[value],
          label: t(`types.${value}`),
          hint: t(`typeHints.${value}`),
        }))}
      />
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: size.target },
  submit: { marginRight: space.m, maxWidth: '45%' },
});
