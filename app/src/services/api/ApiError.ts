import {
  errorStatus,
  type ErrorBody,
  type ErrorCode,
  type Language,
} from '@doorstep/contract';
import contractEn from '@doorstep/contract/locales/en.json';
import contractFr from '@doorstep/contract/locales/fr.json';
import en from '../../../locales/en/connection.json';
import fr from '../../../locales/fr/connection.json';

/** The failures that the app must word itself, having no answer to show. */
export type LocalErrorCode = keyof typeof en;
export type ApiErrorCode = ErrorCode | LocalErrorCode;

const localMessages: Record<Language, typeof en> = { en, fr };
const contractTexts = { en: contractEn, fr: contractFr };

// A dead session is no verdict on the call: it can succeed after signing in.
const passingCodes: ApiErrorCode[] = [
  'offline',
  'timeout',
  'unavailable',
  'unauthenticated',
];

export class ApiError extends Error {
  override readonly name = 'ApiError';

  private constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** Null where the server gave no answer. */
    readonly status: number | null,
    readonly fields?: Record<string, string>,
    /** In seconds. */
    readonly retryAfter?: number,
  ) {
    super(message);
  }

  static fromServer(body: ErrorBody, status?: number): ApiError {
    const { code, message, fields, retryAfter } = body;
    const knownStatus = status ?? errorStatus[code] ?? null;
    return new ApiError(code, message, knownStatus, fields, retryAfter);
  }

  static local(code: LocalErrorCode, language: Language): ApiError {
    return new ApiError(code, localMessages[language][code], null);
  }

  static fileTooLarge(mostBytes: number, language: Language): ApiError {
    const megabytes = String(mostBytes / 2 ** 20);
    const text = contractTexts[language].errors.file_too_large;
    return new ApiError(
      'file_too_large',
      text.replace('{{max}}', megabytes),
      null,
    );
  }

  /** Whether the same call may succeed later. If not, it is a refusal. */
  get passing(): boolean {
    return (
      passingCodes.includes(this.code) ||
      this.retryAfter !== undefined ||
      (this.status ?? 0) >= 500
    );
  }
}
