import type { AuditSubject } from '../audit/auditLog';

export function buildUserTarget(user: { id: string; displayName: string }): AuditSubject {
  return { targetType: 'user', targetId: user.id, targetLabel: user.displayName };
}
