import type { ColumnMapping, ImportKind } from '@watchlamp/contract/import';
import { normalizeName } from '../columns/normalizeName';
import { KIND_DEFINITIONS } from '../importKinds';

/** Parses `field=Column` and `field=Column+Column`. `\+` is a plus sign in a column's name. */
export function parseMapOptions(kind: ImportKind, mapOptions: string[]): ColumnMapping {
  const fieldNames = KIND_DEFINITIONS[kind].fields.map((field) => field.name);
  const columnsByField = new Map<string, string[]>();
  for (const mapOption of mapOptions) {
    const [, typedField, columnList] = /^([^=]+)=(.*)$/s.exec(mapOption) ?? [];
    if (typedField === undefined || columnList === undefined) {
      throw new Error(`--map "${mapOption}" must have the form field=Column`);
    }
    const field =
      fieldNames.find((name) => normalizeName(name) === normalizeName(typedField)) ?? typedField;
    if (columnsByField.has(field)) {
      throw new Error(`--map names ${field} twice. To join columns, use '${field}=First+Second'.`);
    }
    const columns = columnList.split(/(?<!\\)\+/).map((name) => name.replaceAll('\\+', '+').trim());
    columnsByField.set(
      field,
      columns.filter((name) => name !== ''),
    );
  }
  return Object.fromEntries(columnsByField);
}
