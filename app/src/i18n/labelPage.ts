/** Only a browser has a page to label. */
export function labelPage(_language: string): void {
  return;
}
