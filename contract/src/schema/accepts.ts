import * as yup from 'yup';

type Check = (value: unknown, parent?: unknown) => boolean;

const checks = new WeakMap<yup.AnySchema, Check>();
const same = (value: unknown): unknown => value;
const refuse = (): boolean => false;

function partsCheck(schema: yup.AnySchema): Check {
  if (schema instanceof yup.ArraySchema) {
    const check = checkFor(schema.innerType as yup.AnySchema);
    return list => (list as unknown[]).every(item => check(item, list));
  }
  if (!(schema instanceof yup.ObjectSchema)) return () => true;
  const fields = Object.entries(schema.fields).map(([name, field]) => ({
    name,
    check: checkFor(field as yup.AnySchema),
  }));
  return record =>
    fields.every(({ name, check }) =>
      check((record as Record<string, unknown>)[name], record),
    );
}

function compile(schema: yup.AnySchema): Check {
  // A field that depends on another is left to yup.
  if (schema.deps.length > 0) return refuse;
  const { oneOf, notOneOf } = schema.describe();
  const hasGoodParts = partsCheck(schema);
  const tests = schema.tests.map(test => test.OPTIONS as yup.TestConfig);
  return (value, parent) => {
    if (!schema.isType(value) || notOneOf.includes(value)) return false;
    const isAbsent = value === undefined || value === null;
    if (!isAbsent && oneOf.length > 0 && !oneOf.includes(value)) return false;
    const context = { parent, schema, resolve: same, createError: refuse };
    const asYups = context as unknown as yup.TestContext;
    for (const { test, skipAbsent } of tests) {
      if (isAbsent && skipAbsent) continue;
      if (test.call(asYups, value, asYups) !== true) return false;
    }
    return isAbsent || hasGoodParts(value);
  };
}

function checkFor(schema: yup.AnySchema): Check {
  let check = checks.get(schema);
  if (!check) checks.set(schema, (check = compile(schema)));
  return check;
}

/**
 * Runs a schema's own tests without yup's runner, which costs ten times what
 * they do. True only where yup would find no problem; false means "ask yup".
 */
export function surelyAccepts(schema: yup.AnySchema, value: unknown): boolean {
  return checkFor(schema)(value);
}
