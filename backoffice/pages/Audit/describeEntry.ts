import type { AuditRow } from '@watchlamp/contract/administration/audit';

/** Replaces a stored field and value with plain words. The export keeps the stored form. */
const DETAIL_PHRASES: Record<string, string[]> = {
  'kind=administrator': ['Back office'],
  'kind=officer': ['App'],
  'reason=disabled': ['Account disabled'],
  'reason=locked': ['Account locked'],
  'reason=mobile_not_enabled': ['No mobile access'],
  'reason=not_administrator': ['Not an administrator'],
  'reason=server_not_supported': ['Release or license not supported'],
  'reason=unknown_user': ['Unknown user ID'],
  'reason=wrong_code': ['Wrong code'],
  'reason=wrong_password': ['Wrong password'],
  'secondFactor=recoveryCode': ['Recovery code'],
  'secondFactor=totp': ['Authenticator code'],
  'useNoticeAcknowledged=false': [],
  'useNoticeAcknowledged=true': ['Use notice acknowledged'],
};

const FIELD_LABELS: Record<string, string> = {
  dob: 'Date of birth',
  sha256: 'SHA-256',
  vin: 'VIN',
};

/** Listed last, because they would fill the collapsed cell. jsonb does not keep the key order. */
const IDENTIFIER_FIELDS = ['attachmentId', 'resultIds', 'sha256', 'userIds'];

/** Turns `resultCount` into "Result count". */
export function formatFieldName(name: string): string {
  const words = name
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)
    .replace(/\bid(?=s?$)/, 'ID');
  return FIELD_LABELS[name] ?? words.charAt(0).toUpperCase() + words.slice(1);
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
  if ('message' in detail && 'route' in detail) return [detail.message, detail.route].map(String);
  const entries: [string, unknown][] = Object.entries(detail).sort(
    ([left], [right]) => IDENTIFIER_FIELDS.indexOf(left) - IDENTIFIER_FIELDS.indexOf(right),
  );
  return entries.flatMap(([name, value]) => {
    if (value === null || value === '' || (Array.isArray(value) && value.length === 0)) return [];
    if (name === 'changes' && Array.isArray(value)) return value.map(formatValue);
    if (name === 'query' && typeof value === 'object') return listDetailLines(value);
    return (
      DETAIL_PHRASES[`${name}=${String(value)}`] ??
      `${formatFieldName(name)}: ${formatValue(value)}`
    );
  });
}

export function getActorName({ actorType, actorId, actorName }: AuditRow): string {
  if (actorType === 'command') return 'Command line';
  if (actorType === 'link') return 'Agency’s system';
  return actorName ?? actorId ?? 'Unknown';
}
