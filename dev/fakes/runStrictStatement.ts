import type { Database as SqlJsConnection } from 'sql.js';
import type { SqlValue } from '../../src/services/Database';

export interface SqlStatement {
  sql: string;
  parameters: readonly SqlValue[];
}

/** Runs `sql`, and rejects the mistakes that the phone's driver would ignore silently. */
export function runStrictStatement<Row>(
  connection: SqlJsConnection,
  { sql, parameters }: SqlStatement,
): Row[] {
  const placeholderCount = sql.replace(/'[^']*'/g, '').split('?').length - 1;
  if (parameters.length !== placeholderCount) {
    throw new Error(
      `Expected ${placeholderCount} parameters, received ${parameters.length}, for sql: ${sql}`,
    );
  }

  const statement = connection.prepare(sql, [...parameters]);
  try {
    if (statement.getSQL().trim() !== sql.trim()) {
      throw new Error(`sql must hold one statement, received: ${sql}`);
    }
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}
