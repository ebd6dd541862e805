import type { RefObject } from 'react';
import type { TextInput, TextInputProps, TextStyle } from 'react-native';

/** A phone's multi-line field grows with its text by itself. */
export function useGrowth(
  _input: RefObject<TextInput | null>,
  _text: string,
): void {
  return;
}

/** On a phone, Return starts a new line and the button sends. */
export function sendOnEnter(_send: () => void): TextInputProps {
  return {};
}

/** The field's frame shows the focus instead. */
export const bareInput: TextStyle = { paddingHorizontal: 0 };

/** A phone's buttons never take the focus from a field. */
export const leavesFocus: object = {};
