import { isDeepStrictEqual } from 'node:util';

export interface ChangedField {
  field: string;
  from: unknown;
  to: unknown;
}

/** Compares only the fields of `next`, so other columns of `previous` never reach the audit log. */
export function listChangedFields<Values extends object>(
  previous: NoInfer<Record<keyof Values, unknown>>,
  next: Values,
): ChangedField[] {
  const fields = Object.keys(next) as (keyof Values & string)[];
  return fields
    .map((field) => ({ field, from: previous[field], to: next[field] }))
    .filter(({ from, to }) => !isDeepStrictEqual(from, to));
}
