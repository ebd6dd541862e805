import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryControl } from './EntryControl';

interface Props {
  title: string;
  code: string;
  revealed: boolean;
  onToggle: () => void;
}

/** While hidden, the code is not in the view at all, so no screen reader speaks it. */
export function AccessCode({
  title,
  code,
  revealed,
  onToggle,
}: Props): ReactElement {
  const { t } = useTranslation('info');
  return (
    <EntryControl
      icon={revealed ? 'visibility-off' : 'visibility'}
      text={revealed ? code : t('code.tap')}
      prominent={revealed}
      aria-label={revealed ? undefined : t('code.show', { title })}
      aria-expanded={revealed}
      onPress={onToggle}
    />
  );
}
