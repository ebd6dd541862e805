import * as yup from 'yup';

// The fields of answers. Every field is present; one without a value is null.
/* eslint-disable @typescript-eslint/explicit-module-boundary-types */

export const string = yup.string().defined();
export const stringOrNull = string.nullable();
export const time = string.meta({ format: 'date-time' });
export const timeOrNull = time.nullable();
export const integer = yup.number().integer().defined();
export const boolean = yup.boolean().defined();

export function oneOf<const Value extends string>(values: readonly Value[]) {
  return yup.string<Value>().oneOf(values).defined();
}

export function list<Item>(item: yup.ISchema<Item>) {
  return yup.array(item).defined();
}

export function record<Shape extends yup.ObjectShape>(shape: Shape) {
  return yup.object(shape).noUnknown().defined();
}

export function page<Item>(item: yup.ISchema<Item>) {
  return record({ items: list(item), nextCursor: stringOrNull });
}

/** An object whose shape the table does not spell out. */
export function anyObject<Value extends object>() {
  return yup
    .mixed((value): value is Value => typeof value === 'object')
    .defined();
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
