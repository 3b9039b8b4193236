import type { ImportUpload } from '@watchlamp/contract/import';
import type { AuditSubject } from '../audit/auditLog';

export function getAuditSubject({
  kind,
  fileName,
}: Pick<ImportUpload, 'kind' | 'fileName'>): AuditSubject {
  return { targetType: 'import', targetId: kind, targetLabel: fileName };
}
