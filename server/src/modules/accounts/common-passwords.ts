// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- for every project that imports the server
/// <reference path="./fxa-common-password-list.d.ts" />
import listed from 'fxa-common-password-list';

export function isCommonPassword(password: string): boolean {
  const repeats = /^(.{1,4})\1+$/su.test(password);
  return repeats || listed.test(password.toLowerCase());
}
