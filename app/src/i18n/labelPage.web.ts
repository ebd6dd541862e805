/** Screen readers choose their voice by this. */
export function labelPage(language: string): void {
  document.documentElement.lang = language;
}
