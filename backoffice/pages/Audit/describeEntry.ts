import type { AuditRow } from '@watchlamp/contract/administration/audit';

/** Turns `resultCount` into "Result count". */
export function formatFieldName(name: string): string {
  const words = name
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)
    .replace(/\bid(?=s?$)/, 'ID');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function formatValue(value: unknown): string {
  if (value === null) return 'none';
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (typeof value !== 'object') return String(value);
  if (Array.isArray(value)) return value.map(formatValue).join(', ') || 'none';
  if ('field' in value && 'from' in value && 'to' in value) {
    return `${formatFieldName(String(value.field))}: ${formatValue(value.from)} → ${formatValue(value.to)}`;
  }
  return listDetailLines(value).join(', ');
}

export function listDetailLines(detail: object): string[] {
  return Object.entries(detail).flatMap(([name, value]: [string, unknown]) => {
    if (value === null || (Array.isArray(value) && value.length === 0)) return [];
    if (name === 'changes' && Array.isArray(value)) return value.map(formatValue);
    if (name === 'query' && typeof value === 'object') return listDetailLines(value);
    return `${formatFieldName(name)}: ${formatValue(value)}`;
  });
}

export function getActorName({ actorType, actorId, actorName }: AuditRow): string {
  if (actorType === 'command') return 'Command line';
  if (actorType === 'link') return 'Agency’s system';
  return actorName ?? actorId ?? 'Unknown';
}
