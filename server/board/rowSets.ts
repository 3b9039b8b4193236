import { sql, type RawBuilder } from 'kysely';

/** For `where(column, '=', matchAny(values))`: one parameter, however many values there are. */
export function matchAny(values: Iterable<string>): RawBuilder<string> {
  return sql<string>`any(${[...new Set(values)]})`;
}

export function groupRows<Row>(rows: Row[], getKey: (row: Row) => string): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(getKey(row));
    if (group) group.push(row);
    else groups.set(getKey(row), [row]);
  }
  return groups;
}
