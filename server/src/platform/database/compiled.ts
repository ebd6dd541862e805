import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './database';
import { isPostgres } from './rows';

type Argument = string | number | string[] | null;
type Binding = (args: Argument[]) => unknown;

/** No stored text holds a NUL, so none is mistaken for a stand-in. */
function standInFor(argument: Argument, at: number): Argument {
  if (argument === null) return null;
  return Array.isArray(argument) ? [`\0${at}`] : `\0${at}`;
}

/** The place of the argument that a parameter stands in for. Null for a constant. */
function placeOf(parameter: unknown): number | null {
  const mark = /u0000(\d+)/.exec(JSON.stringify(parameter));
  return mark && Number(mark[1]);
}

function bindingOf(parameter: unknown): Binding {
  const at = placeOf(parameter);
  if (at === null) return () => parameter;
  // The SQLite compiler binds a list as JSON.
  const isJsonList = typeof parameter === 'string' && parameter[0] === '[';
  return args => (isJsonList ? JSON.stringify(args[at]) : args[at]);
}

/** PostgreSQL would plan anew at every run for a list that it sees is short. */
function withListsUnseen({ sql, parameters }: CompiledQuery): string {
  return sql.replace(/= any\(\$(\d+)\)/g, (test, number) =>
    placeOf(parameters[number - 1]) !== null
      ? `= any((select $${number}::text[])::text[])`
      : test,
  );
}

/**
 * For the few queries that nearly every call runs, where building the SQL costs
 * more than running it. `build` is given stand-ins: it may test an argument for
 * null, and `db.isTransaction`, but must otherwise hand each to Kysely as it is.
 */
export function compiledOnce<Args extends Argument[], Row>(
  build: (db: Db, ...args: Args) => Compilable<Row>,
): (db: Db, ...args: Args) => Promise<Row[]> {
  const variants = new Map<string, [CompiledQuery<Row>, Binding[]]>();
  return async (db, ...args) => {
    const key = [
      isPostgres(db),
      db.isTransaction,
      ...args.map(arg => arg === null),
    ].join();
    let variant = variants.get(key);
    if (!variant) {
      const built = build(db, ...(args.map(standInFor) as Args)).compile();
      const query = { ...built, sql: withListsUnseen(built) };
      variants.set(key, (variant = [query, query.parameters.map(bindingOf)]));
    }
    const [query, bindings] = variant;
    const parameters = bindings.map(bind => bind(args));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
