import { countCharacters } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { Text } from '../typography/Text';

const shownFrom = 0.8;

/** Appears as the text nears its limit. Typing is never cut off: the form refuses instead. */
export function CharacterCount({
  text,
  max,
}: {
  text: string;
  max: number;
}): ReactElement | null {
  if (text.length < max * shownFrom) return null;
  const count = countCharacters(text.trim());
  if (count < max * shownFrom) return null;
  return (
    <Text variant="caption" color={count > max ? 'danger' : 'muted'}>
      {`${count}/${max}`}
    </Text>
  );
}
