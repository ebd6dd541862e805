import * as yup from 'yup';

import { limits } from '../limits';
import { fitsCharacters } from '../text/characters';
import { problem } from './problems';

// The fields of inputs. Their return types are yup's, inferred.
/* eslint-disable @typescript-eslint/explicit-module-boundary-types */

const required = problem('required');
const invalid = problem('invalid');

// PostgreSQL stores no NUL, and half a surrogate pair has no UTF-8 form.
const unstorable = /[\0\p{Surrogate}]/u;
const uuidPattern = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const timePattern =
  /^(\d{4}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

/** Text kept exactly as typed, such as a password. */
export function verbatim(max: number) {
  return yup
    .string()
    .typeError(invalid)
    .meta({ maxCharacters: max })
    .test('text', function (value) {
      if (value == null) return true;
      if (!fitsCharacters(value, max)) {
        return this.createError({ message: problem('tooLong', { max }) });
      }
      return (
        !unstorable.test(value) ||
        this.createError({ message: problem('unreadable') })
      );
    });
}

/** `parseInput` trims these, and makes an empty optional one null. */
export function requiredText(max: number) {
  return verbatim(max).meta({ trim: true }).required(required);
}

export function optionalText(max: number) {
  return verbatim(max).meta({ trim: true }).nullable().optional();
}

export function id() {
  return yup
    .string()
    .typeError(invalid)
    .matches(/^[\w-]{1,64}$/, { message: invalid })
    .required(required);
}

export function clientId() {
  return yup
    .string()
    .typeError(invalid)
    .matches(uuidPattern, { message: invalid })
    .required(required);
}

export function choice<const Value extends string>(values: readonly Value[]) {
  return yup
    .string<Value>()
    .typeError(invalid)
    .oneOf(values, problem('choice', { choices: values.join(', ') }))
    .required(required);
}

export function flag() {
  return yup.boolean().typeError(invalid).nonNullable(invalid);
}

export function wholeNumber(min: number, max: number) {
  const outside = problem('range', { min, max });
  return yup
    .number()
    .typeError(outside)
    .nonNullable(outside)
    .integer(outside)
    .min(min, outside)
    .max(max, outside);
}

function isTime(value: string): boolean {
  const date = timePattern.exec(value)?.[1];
  if (date === undefined || Number.isNaN(Date.parse(value))) return false;
  // Date.parse reads 31 February as a day in March.
  return new Date(date).toISOString().startsWith(date);
}

export function time() {
  return yup
    .string()
    .typeError(invalid)
    .nonNullable(invalid)
    .meta({ format: 'date-time' })
    .test('time', problem('time'), value => value == null || isTime(value));
}

export function email() {
  return requiredText(254).email(problem('email'));
}

export function newPassword() {
  return verbatim(limits.passwordMax)
    .required(required)
    .test(
      'long enough',
      problem('tooShort', { min: limits.passwordMin }),
      value => !value || !fitsCharacters(value, limits.passwordMin - 1),
    );
}

/** The path that an upload answered with. */
export function uploadedFile() {
  return optionalText(200);
}

export function webAddress() {
  return requiredText(2000).matches(/^https?:\/\/[^\s/]\S*$/i, {
    message: problem('webAddress'),
  });
}

export function listOf<Item>(item: yup.ISchema<Item>, max: number) {
  return yup
    .array(item)
    .typeError(invalid)
    .nonNullable(invalid)
    .meta({ maxItems: max })
    .max(max, problem('tooMany', { max }));
}

export function input<Shape extends yup.ObjectShape>(shape: Shape) {
  return yup.object(shape).typeError(invalid).required(required);
}

export const paging = {
  cursor: optionalText(500),
  limit: wholeNumber(1, limits.pageSizeMax),
};
