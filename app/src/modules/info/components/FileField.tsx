import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError, IconButton, ListRow, useFailureToast } from '~/common/ui';
import { pickDocument, type LocalFile } from '~/services';

interface Props {
  name: string | null;
  error?: string;
  onChange: (file: LocalFile | null) => void;
}

export function FileField({ name, error, onChange }: Props): ReactElement {
  const { t } = useTranslation('info');
  const showFailure = useFailureToast();

  function pick(): void {
    pickDocument().then(
      choice => choice.status === 'picked' && onChange(choice.file),
      showFailure,
    );
  }

  if (name) {
    return (
      <ListRow
        icon="description"
        title={name}
        action={
          <IconButton
            icon="close"
            label={t('form.removeFile')}
            onPress={() => onChange(null)}
          />
        }
      />
    );
  }
  return (
    <ListRow icon="attach-file" title={t('form.attach')} onPress={pick}>
      <FieldError message={error} />
    </ListRow>
  );
}
