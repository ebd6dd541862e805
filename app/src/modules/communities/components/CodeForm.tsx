import { routes, type RouteResponse } from '@doorstep/contract';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { invitationCodeIn } from '~/common/invitationCodeIn';
import { FormField, FormSubmit, Intro, useSchemaForm } from '~/common/ui';
import { useServices } from '~/services';
import { typography } from '~/styles';

export type Invitation = RouteResponse<'previewInvite'> & { code: string };

interface Props {
  /** The code of an invitation link, which is looked up without a press. */
  linkedCode?: string;
  onFound: (invitation: Invitation) => unknown;
}

const errorFields = {
  unknown: 'code',
  revoked: 'code',
  expired: 'code',
  exhausted: 'code',
  locked: 'code',
} as const;

export function CodeForm({ linkedCode, onFound }: Props): ReactElement {
  const { t } = useTranslation('communities');
  const { api } = useServices();
  const form = useSchemaForm(
    routes.previewInvite.body,
    { code: '' },
    { errorFields },
  );
  const submit = form.submitWith(async body =>
    onFound({ ...body, ...(await api.call('previewInvite', { body })) }),
  );

  const lookUp = useEffectEvent((code: string) => {
    form.setValue('code', code);
    submit();
  });
  useEffect(() => {
    if (linkedCode) lookUp(linkedCode);
  }, [linkedCode]);

  return (
    <>
      <Intro title={t('join.heading')} message={t('join.intro')} />
      <FormField
        form={form}
        name="code"
        label={t('join.code')}
        onChangeText={text =>
          form.setValue('code', invitationCodeIn(text) ?? text, {
            shouldValidate: form.formState.isSubmitted,
          })
        }
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={submit}
        style={[typography.title, styles.code]}
      />
      <FormSubmit form={form} label={t('join.continue')} onPress={submit} />
    </>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 2 } });
