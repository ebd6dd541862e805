import type { ReactElement } from 'react';
import type { IconName } from '../icons/Icon';
import { ListRow } from '../layout/ListRow';
import { ToggleMark } from './ToggleMark';

export interface ToggleRowProps {
  label: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function ToggleRow({
  label,
  hint,
  icon,
  value,
  onChange,
  disabled,
}: ToggleRowProps): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={label}
      subtitle={hint}
      icon={icon}
      disabled={disabled}
      onPress={() => onChange(!value)}
      trailing={<ToggleMark on={value} disabled={disabled} />}
    />
  );
}
