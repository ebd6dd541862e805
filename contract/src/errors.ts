import type en from '../locales/en.json';

export type ErrorCode = keyof (typeof en)['errors'];

export const errorStatus: Record<ErrorCode, number> = {
  malformed: 400,
  unauthenticated: 401,
  forbidden: 403,
  referents_only: 403,
  author_only: 403,
  not_found: 404,
  too_large: 413,
  invalid: 422,
  client_id_reused: 422,
  internal: 500,
  unavailable: 503,
  storage_full: 507,

  wrong_credentials: 422,
  email_taken: 422,
  email_unconfirmed: 403,
  link_invalid: 422,
  mail_code_invalid: 422,
  mail_unavailable: 403,
  too_many_attempts: 429,

  locked: 429,
  unknown: 422,
  revoked: 422,
  expired: 422,
  exhausted: 422,
  needs_new_code: 403,
  needs_readmission: 403,
  community_full: 403,
  too_many_communities: 403,

  file_type: 422,
  file_too_large: 413,
  photo_too_many_pixels: 422,
  photo_too_long: 422,
  file_not_yours: 422,
  daily_uploads: 429,

  request_resolved: 403,
  request_deleted: 404,
  daily_requests: 429,
  daily_replies: 429,

  person_unavailable: 403,
  person_blocked: 403,
  person_left: 403,
  not_a_member: 403,
  daily_threads: 429,
  message_rate: 429,

  alert_limit: 429,
  no_referent: 422,
  alert_status: 422,
};

export interface ErrorBody {
  code: ErrorCode;
  /** In the caller's language. */
  message: string;
  /** With a 422: a message for each field at fault. */
  fields?: Record<string, string>;
  /** Seconds after which the same call may succeed. */
  retryAfter?: number;
}
