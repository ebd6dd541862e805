import { i18n } from '~/i18n';
import { ApiError } from '~/services';

/** What to tell someone about a failure: the server's words, and never a stack trace's. */
export function errorText(error: unknown): string {
  return error instanceof ApiError ? error.message : i18n.t('unexpected');
}

export function errorCode(error: unknown): ApiError['code'] | null {
  return error instanceof ApiError ? error.code : null;
}

/** The record was deleted, or is no longer this person's to read. */
export function isGone(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}
