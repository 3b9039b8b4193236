import type { ColumnMapping, FieldConstants, ImportKind } from '@watchlamp/contract/import';
import { normalizeName } from '../columns/normalizeName';
import { KIND_DEFINITIONS } from '../importKinds';

/** Splits `field=text`, and corrects the case and spacing of the field. Returns null without `=`. */
function splitFieldOption(kind: ImportKind, option: string): [string, string] | null {
  const [, typedField, text] = /^([^=]+)=(.*)$/s.exec(option) ?? [];
  if (typedField === undefined || text === undefined) return null;
  const field = KIND_DEFINITIONS[kind].fields.find(
    ({ name }) => normalizeName(name) === normalizeName(typedField),
  );
  return [field?.name ?? typedField, text];
}

/** Parses `field=Column` and `field=Column+Column`. `\+` is a plus sign in a column's name. */
export function parseMapOptions(kind: ImportKind, mapOptions: string[]): ColumnMapping {
  const columnsByField = new Map<string, string[]>();
  for (const mapOption of mapOptions) {
    const parts = splitFieldOption(kind, mapOption);
    if (!parts) throw new Error(`--map "${mapOption}" must have the form field=Column`);
    const [field, columnList] = parts;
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

export function parseSetOptions(kind: ImportKind, setOptions: string[]): FieldConstants {
  const valueByField = new Map<string, string>();
  for (const setOption of setOptions) {
    const [field, value] = splitFieldOption(kind, setOption.trim()) ?? [];
    if (!field || !value) throw new Error(`--set "${setOption}" must have the form field=value`);
    if (valueByField.has(field)) throw new Error(`--set names ${field} twice`);
    valueByField.set(field, value.trim());
  }
  return Object.fromEntries(valueByField);
}
