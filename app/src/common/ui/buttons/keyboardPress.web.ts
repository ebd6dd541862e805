import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const missingKey: Partial<Record<Role, string>> = {
  switch: ' ',
  checkbox: ' ',
  radio: ' ',
  tab: ' ',
  link: 'Enter',
};

/** Adds the key that each role is expected to answer and react-native-web leaves out. */
export function keyboardPress(role: Role, press?: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== missingKey[role] || event.repeat) return;
      event.preventDefault();
      press?.();
    },
  };
}
