import { foldWords } from '@doorstep/contract/fold';

// The index holds three kinds of entry, none of which means anything to LIKE:
// a folded word, a title's word again after TITLE_MARK, and a sign by its code.
export const TITLE_MARK = '^';
const SIGN_MARK = '~';
const SIGNS = /[%_"'\\&#@*+]/g;
const LONGEST_WORD = 40;

function words(text: string): string[] {
  return foldWords(text).map(word => word.slice(0, LONGEST_WORD));
}

function signs(text: string): string[] {
  return (text.match(SIGNS) ?? []).map(
    sign => SIGN_MARK + sign.charCodeAt(0).toString(16),
  );
}

export function entriesOfText(text: string): string[] {
  return [...words(text), ...signs(text)];
}

export function entriesOfTitle(title: string): string[] {
  return [
    ...entriesOfText(title),
    ...words(title).map(word => TITLE_MARK + word),
  ];
}

/** What must each begin an entry, longest first. Signs count only where nothing else was typed. */
export function searchTerms(typed: string): string[] {
  const found = words(typed);
  return [...new Set(found.length > 0 ? found : signs(typed))].sort(
    (a, b) => b.length - a.length,
  );
}
