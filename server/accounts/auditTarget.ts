import type { AuditEntry, AuditSubject } from '../audit/auditLog';

interface NamedUser {
  id: string;
  displayName: string;
}

export function buildUserTarget(user: NamedUser): AuditSubject {
  return { targetType: 'user', targetId: user.id, targetLabel: user.displayName };
}

/** Names the actor explicitly, because a request made during sign-in has no session. */
export function buildOwnAccountEntry(action: string, user: NamedUser): Partial<AuditEntry> {
  return { action, actorType: 'user', actorId: user.id, ...buildUserTarget(user) };
}
