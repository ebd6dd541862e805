// The two compilers absorb the differences between SQLite and PostgreSQL, so
// that one plain Kysely query means the same on both.
import {
  type BinaryOperationNode,
  type ColumnDefinitionNode,
  DataTypeNode,
  type LimitNode,
  OperatorNode,
  PostgresQueryCompiler,
  PrimitiveValueListNode,
  RawNode,
  type SelectModifierNode,
  SqliteQueryCompiler,
  type ValueNode,
} from 'kysely';

interface ListTest {
  negated: boolean;
  values: readonly unknown[];
}

// An `in` list is bound as one value. Any length is then allowed, zero too, and
// all lengths share one prepared statement.
function asListTest(node: BinaryOperationNode): ListTest | null {
  const { operator, rightOperand } = node;
  if (!OperatorNode.is(operator) || !PrimitiveValueListNode.is(rightOperand)) {
    return null;
  }
  if (operator.operator !== 'in' && operator.operator !== 'not in') return null;
  return {
    negated: operator.operator === 'not in',
    values: rightOperand.values,
  };
}

/** A statement's only parameter, for which SQLite runs it once for each row. */
export class EachRow {
  constructor(
    readonly columns: string[],
    readonly rows: Record<string, unknown>[],
  ) {}
}

export class SqliteCompiler extends SqliteQueryCompiler {
  protected override visitValue(node: ValueNode): void {
    if (!(node.value instanceof EachRow)) return super.visitValue(node);
    this.addParameter(node.value);
    this.append(node.value.columns.map(() => '?').join(', '));
  }

  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const list = asListTest(node);
    if (!list) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(list.negated ? ' not in ' : ' in ');
    this.append('(select value from json_each(');
    this.appendValue(JSON.stringify(list.values));
    this.append('))');
  }

  // SQLite plans a statement again at every run if its limit is a bare parameter.
  protected override visitLimit(node: LimitNode): void {
    this.append('limit +');
    this.visitNode(node.limit);
  }

  // Row locks have no syntax here, and no use: a transaction is the only writer.
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (node.rawModifier || node.modifier === 'Distinct') {
      super.visitSelectModifier(node);
    }
  }
}

// Text sorts in byte order and integers have 64 bits, as they do in SQLite.
const POSTGRES_TYPES: Record<string, string> = {
  text: 'text collate "C"',
  integer: 'bigint',
};

export class PostgresCompiler extends PostgresQueryCompiler {
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const list = asListTest(node);
    if (!list) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(list.negated ? ' <> all(' : ' = any(');
    this.appendValue(list.values);
    this.append(')');
  }

  protected override visitColumnDefinition(node: ColumnDefinitionNode): void {
    const type =
      DataTypeNode.is(node.dataType) && POSTGRES_TYPES[node.dataType.dataType];
    super.visitColumnDefinition(
      type ? { ...node, dataType: RawNode.createWithSql(type) } : node,
    );
  }
}
