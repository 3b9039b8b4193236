import type { RecordType } from '@watchlamp/contract/records';
import { sql, type Expression, type RawBuilder } from 'kysely';

/** Selects a record's involvements from both ends, with the far end as `other_type`, `other_id`. */
export function selectInvolvements(
  type: RecordType,
  id: Expression<string> | string,
): RawBuilder<unknown> {
  return sql`
    select *, to_type as other_type, to_id as other_id
    from involvements where from_id = ${id} and from_type = ${type}
    union all
    select *, from_type, from_id
    from involvements where to_id = ${id} and to_type = ${type}
      and (from_id, from_type) <> (to_id, to_type)
  `;
}
