import anyAscii from 'any-ascii';

/** The words of a text as typed on a plain keyboard: "Hélène" is "helene". */
export function foldWords(text: string): string[] {
  return (
    anyAscii(text.normalize('NFC'))
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? []
  );
}

/** Equal for names that differ only in case, accents or spacing. */
export function foldKey(text: string): string {
  return foldWords(text).join('');
}

/** In these scripts no space shows where a word starts. */
const unspaced =
  /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7a3]/g;
const lettersOrDigits = /[a-z]+|[0-9]+/g;

/** Each of those typed must start one of a member's `searchWordsOf`. */
export function searchUnits(text: string): string[] {
  return foldWords(text.normalize('NFC').replace(unspaced, ' $& '));
}

function findableWords(text: string): string[] {
  const words = searchUnits(text);
  // Each word runs on into the next ones, so "O'Brien" is found by "obrien",
  // "4 B" by "4b", and "王小明" by "小明".
  const runs = words.map((_word, at) =>
    words
      .slice(at, at + 8)
      .reduce((run, word) => (run.length < 16 ? run + word : run)),
  );
  const pieces = words.flatMap(
    word => word.match(lettersOrDigits)?.slice(1) ?? [],
  );
  return [...runs, ...pieces];
}

/** What a member is found by, from their name, unit and skills. */
export function searchWordsOf(texts: (string | null)[]): string {
  const words = texts.flatMap(text => (text ? findableWords(text) : []));
  return ` ${[...new Set(words)].join(' ')}`;
}

/** Tests a member's `searchWordsOf`. An empty search finds everyone. */
export function searchTest(typed: string): (words: string) => boolean {
  const starts = searchUnits(typed).map(word => ` ${word}`);
  if (starts.length === 0) return () => typed.trim() === '';
  return words => starts.every(start => words.includes(start));
}
