/** Keeps a phone number on one line. */
export function unbroken(text: string): string {
  return text.replace(/ /g, '\u00a0');
}
