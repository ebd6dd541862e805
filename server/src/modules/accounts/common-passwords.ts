import { limits } from '@doorstep/contract';
import { dictionary } from '@zxcvbn-ts/language-common';

const listed = new Set(
  dictionary['passwords-common'].filter(
    password => password.length >= limits.passwordMin,
  ),
);

export function isCommonPassword(password: string): boolean {
  const repeats = /^(.{1,4})\1+$/su.test(password);
  return repeats || listed.has(password.toLowerCase());
}
