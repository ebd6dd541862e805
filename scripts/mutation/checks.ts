import { readFileSync } from 'node:fs';
import ts from 'typescript';

import { accessFiles } from '../coverage-gate/goals';

export interface Check {
  /** Its place and its code. */
  name: string;
  /** The text to wrap, and the call to `probe` that goes around it. */
  start: number;
  end: number;
  wrap: [before: string, after: string];
}

const REFUSAL =
  /^{?\s*(throw new Refusal\(|return )'(not_found|request_deleted|forbidden|\w+_only|unauthenticated|file_not_yours|not_a_member|person_\w+)'/;
const DESCRIBES = /describe\w*\(\s*db\b/;
const GUARD_CALL = /^await (access(?!CodeMask)[A-Z]|refuseIf)/;
const STANDING = /^'(\w+\.)?(status' '=' 'active'|hidden' '=' 0|directoryVis)/;
/** It only narrows a `mergedRead`, which gives each caller their own rows regardless. */
const MERGED = /'in' userIds$/;

/** `a || b` is two checks, but `!a || !b` is one: nothing was found. */
function partsOf(test: ts.Expression): ts.Expression[] {
  if (/^!\w+( \|\| !\w+)*$/.test(test.getText())) return [test];
  return ts.isBinaryExpression(test) && test.operatorToken.getText() === '||'
    ? [...partsOf(test.left), ...partsOf(test.right)]
    : [test];
}

/** Its function refuses whoever has not been let through before. */
function refusesAtLast(node: ts.Node): boolean {
  const code = ts.findAncestor(node, ts.isFunctionLike)?.getText() ?? '';
  return /\n\s*throw new Refusal\([^{]*\);\s*}$/.test(code);
}

/**
 * Anywhere: a refusal's condition, a call to a guard, and a query's filter on
 * who is a member or what is hidden. In an `access.ts`, every filter. There, and
 * where a record is described to a reader, each condition that withholds it.
 */
export function findChecks(file: string): Check[] {
  const text = readFileSync(file, 'utf8');
  const source = ts.createSourceFile(file, text, ts.ScriptTarget.Latest, true);
  const isAccess = file.endsWith('/access.ts');
  const decides = accessFiles.includes(file) || DESCRIBES.test(text);
  const checks: Check[] = [];

  function add(
    { end }: ts.Node,
    start: number,
    before: (name: string) => string,
  ): void {
    const code = text.slice(start, end).replace(/\s+/g, ' ').trim();
    const { line } = source.getLineAndCharacterOfPosition(end);
    const name = `${file}:${line + 1} ${code}`;
    checks.push({
      name,
      start,
      end,
      wrap: [before(JSON.stringify(name)), ')'],
    });
  }

  function addCondition(test: ts.Expression, letsIn: boolean): void {
    add(test, test.getStart(), name => `probe.test(${name}, ${letsIn}, `);
  }

  function visit(node: ts.Node): void {
    if (ts.isIfStatement(node)) {
      const then = node.thenStatement.getText();
      if (REFUSAL.test(then) || (decides && /^return (null|')/.test(then))) {
        for (const part of partsOf(node.expression)) addCondition(part, false);
      } else if (decides && /^return\b/.test(then) && refusesAtLast(node)) {
        addCondition(node.expression, true);
      }
    } else if (ts.isConditionalExpression(node)) {
      if (decides && node.whenFalse.getText() === 'null') {
        addCondition(node.condition, true);
      }
    } else if (ts.isExpressionStatement(node)) {
      if (GUARD_CALL.test(node.getText())) {
        const call = node.expression;
        add(
          call,
          call.getStart(),
          at => `await probe.guard(${at}, async () => `,
        );
      }
    } else if (
      ts.isCallExpression(node) &&
      ts.isPropertyAccessExpression(node.expression) &&
      /^where(Ref)?$/.test(node.expression.name.text)
    ) {
      const filter = node.arguments.map(each => each.getText()).join(' ');
      if ((isAccess && !MERGED.test(filter)) || STANDING.test(filter)) {
        const start = node.expression.expression.end;
        add(node, start, at => `.$call(q => probe.skips(${at}) ? q : q`);
      }
    }
    ts.forEachChild(node, visit);
  }

  visit(source);
  return checks;
}

/** The same code, in which `probe` can switch each check off. */
export function withProbes(text: string, checks: Check[]): string {
  const insertions = checks
    .flatMap(({ start, end, wrap: [before, after] }) => [
      { at: start, piece: before, opens: 1 },
      { at: end, piece: after, opens: 0 },
    ])
    .sort((a, b) => b.at - a.at || b.opens - a.opens);
  return insertions.reduce(
    (code, { at, piece }) => code.slice(0, at) + piece + code.slice(at),
    text,
  );
}
