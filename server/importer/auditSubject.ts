import type { ImportKind } from '@watchlamp/contract/import';
import type { AuditSubject } from '../audit/auditLog';

export function getAuditSubject({
  kind,
  fileName,
}: {
  kind: ImportKind;
  fileName: string;
}): AuditSubject {
  return { targetType: 'import', targetId: kind, targetLabel: fileName };
}
