/**
 * Turns a random UUID into one of version 7, which sorts by time. Any UUID will
 * do as a `clientId`, but these land together in the server's index, where
 * random ones each rewrite a page of their own.
 */
export function clientIdAt(time: number, randomUuid: string): string {
  const digits = Math.floor(time).toString(16).padStart(12, '0');
  return `${digits.slice(0, 8)}-${digits.slice(8)}-7${randomUuid.slice(15)}`;
}
