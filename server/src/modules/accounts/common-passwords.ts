import listed from 'fxa-common-password-list';

export function isCommonPassword(password: string): boolean {
  const repeats = /^(.{1,4})\1+$/su.test(password);
  return repeats || listed.test(password.toLowerCase());
}
