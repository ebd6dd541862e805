import type { ReactElement } from 'react';
import { size, typography, useColors, useScheme } from '~/styles';
import type { StartInputProps } from '../types';

export function StartInput({
  label,
  value,
  onChange,
}: StartInputProps): ReactElement {
  const { fontFamily, fontSize } = typography.body;
  const style = {
    minHeight: size.target,
    minWidth: 0,
    padding: 0,
    border: 0,
    background: 'none',
    color: useColors().text,
    colorScheme: useScheme(),
    fontFamily,
    fontSize,
  };
  return (
    <input
      type="datetime-local"
      aria-label={label}
      max="9999-12-31T23:59"
      value={value ?? ''}
      onChange={event => onChange(event.target.value || null)}
      style={style}
    />
  );
}
