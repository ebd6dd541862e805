import {
  type ErrorBody,
  type ErrorCode,
  type Language,
  type Parsed,
  type Problem,
} from '@doorstep/contract';
import en from '@doorstep/contract/locales/en.json' with { type: 'json' };
import fr from '@doorstep/contract/locales/fr.json' with { type: 'json' };
import { isDiskFull, isOutage } from './database/outage';
import type { Log } from './log';
import { defineTexts, type TextValues } from './texts';

const t = defineTexts({ en, fr });

const OUTAGE_RETRY_SECONDS = 5;

interface RefusalDetails {
  /** For the placeholders of the code's message. */
  values?: TextValues;
  fields?: Record<string, Problem>;
  /** In seconds. The app retries any error that has one. */
  retryAfter?: number;
}

/** Thrown to answer with one of the contract's errors. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: RefusalDetails = {},
  ) {
    super(code);
  }

  toBody(language: Language): ErrorBody {
    const { values, fields, retryAfter } = this.details;
    const body: ErrorBody = {
      code: this.code,
      message: t(language, `errors.${this.code}`, values),
    };
    if (fields) {
      body.fields = Object.fromEntries(
        Object.entries(fields).map(([name, problem]) => [
          name,
          t(language, `fields.${problem.key}`, problem.values),
        ]),
      );
    }
    if (retryAfter !== undefined) body.retryAfter = retryAfter;
    return body;
  }
}

export function invalidField(
  name: string,
  key: Problem['key'],
  values?: Problem['values'],
): Refusal {
  return new Refusal('invalid', { fields: { [name]: { key, values } } });
}

/** The value of `parseInput`, or a 422 that names each field at fault. */
export function accepted<Value>(parsed: Parsed<Value>): Value {
  if (parsed.ok) return parsed.value;
  throw new Refusal('invalid', { fields: parsed.problems });
}

/** What to tell a caller about any error. The unexpected ones are logged. */
export function toRefusal(error: unknown, log: Log): Refusal {
  if (error instanceof Refusal) return error;
  if (!isOutage(error)) {
    log.error({ err: error }, 'Unexpected failure');
    return new Refusal('internal');
  }
  const full = isDiskFull(error);
  log.error({ err: error }, full ? 'The disk is full' : 'Storage is down');
  return new Refusal(full ? 'storage_full' : 'unavailable', {
    retryAfter: OUTAGE_RETRY_SECONDS,
  });
}

/** For a refusal that a transaction returns, so as to commit what it counted. */
export function unlessRefused<Value>(outcome: Value | Refusal): Value {
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
