import type { Role } from 'react-native';

/** Phones activate every role from a keyboard by themselves. */
export function keyboardPress(_role: Role, _press?: () => void): object {
  return {};
}
