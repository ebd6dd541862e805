import { countGraphemes, graphemeSegments } from 'unicode-segmenter/grapheme';

// The longest emoji take 15 code units. Without a cap, one letter under a
// million accents would count as one character.
export function mostUnits(characters: number): number {
  return characters * 16;
}
// Outside this, each code unit is a character: plain Latin text and its punctuation.
const mayCombine = /[^\n -\u02ff\u2010-\u2027]/;

export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function fitsCharacters(text: string, max: number): boolean {
  if (text.length <= max) return true;
  return text.length <= mostUnits(max) && countGraphemes(text) <= max;
}

/** Cuts between characters, and marks the cut. */
export function shorten(text: string, max: number): string {
  if (text.length <= max) return text;
  if (!mayCombine.test(text.slice(0, max + 1))) {
    return `${text.slice(0, max - 1)}…`;
  }
  let count = 0;
  let cut = 0;
  for (const { index } of graphemeSegments(text)) {
    count += 1;
    if (count === max) cut = index;
    if (count > max) return `${text.slice(0, cut)}…`;
  }
  return text;
}
