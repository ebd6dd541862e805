import { useLayoutEffect, type RefObject } from 'react';
import {
  useWindowDimensions,
  type TextInput,
  type TextInputProps,
  type TextStyle,
} from 'react-native';

/** Fits a textarea to its text, between its style's minimum and maximum heights. */
export function useGrowth(
  input: RefObject<TextInput | null>,
  text: string,
): void {
  // Turning a phone wraps the text anew.
  const room = useWindowDimensions();
  useLayoutEffect(() => {
    const area: unknown = input.current;
    if (!(area instanceof HTMLTextAreaElement) || !area.parentElement) return;
    area.rows = 1;
    if (!text) return void area.style.removeProperty('height');
    // Holding the frame's height while measuring keeps the page from scrolling.
    const frame = area.parentElement.style;
    frame.height = `${area.parentElement.offsetHeight}px`;
    area.style.height = 'auto';
    if (area.scrollHeight > 0) area.style.height = `${area.scrollHeight}px`;
    frame.height = '';
  }, [input, text, room]);
}

/** With a real keyboard, Enter sends and Shift+Enter starts a new line. */
export function sendOnEnter(send: () => void): TextInputProps {
  return {
    onKeyPress(event) {
      const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
      if (
        key !== 'Enter' ||
        shiftKey ||
        isComposing ||
        matchMedia('(pointer: coarse)').matches
      )
        return;
      event.preventDefault();
      send();
    },
  };
}

/** The field's frame shows the focus instead. */
export const bareInput: TextStyle = {
  paddingHorizontal: 0,
  minWidth: 0,
  outlineStyle: 'solid',
  outlineWidth: 0,
};

/** Around a button, so that pressing it leaves the focus, and so the keyboard, with the field. */
export const leavesFocus: object = {
  onMouseDown: (event: Event) => event.preventDefault(),
};
