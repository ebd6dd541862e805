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
