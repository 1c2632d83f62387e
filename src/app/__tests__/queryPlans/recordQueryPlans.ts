import type { Database as SqlJsConnection } from 'sql.js';

export interface QueryPlan {
  /** With each run of whitespace replaced by one space. */
  sql: string;
  /** The `detail` column of EXPLAIN QUERY PLAN. */
  steps: string[];
}

/** Returns the plan of each distinct query that `runQueries` causes. */
export async function recordQueryPlans(
  connection: SqlJsConnection,
  runQueries: () => Promise<unknown>,
): Promise<QueryPlan[]> {
  const prepareStatement = jest.spyOn(connection, 'prepare');
  await runQueries();
  const parametersBySql = new Map(
    prepareStatement.mock.calls.map(([sql, parameters]) => [sql, parameters]),
  );
  prepareStatement.mockRestore();

  return [...parametersBySql]
    .filter(([sql]) => /^\s*(SELECT|WITH)\b/.test(sql))
    .map(([sql, parameters]) => {
      const rows = connection.exec(`EXPLAIN QUERY PLAN ${sql}`, parameters)[0]?.values ?? [];
      return { sql: sql.replace(/\s+/g, ' ').trim(), steps: rows.map(row => String(row.at(-1))) };
    });
}
