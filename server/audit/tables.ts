import type { Generated } from 'kysely';

export type ActorType = 'user' | 'link' | 'command' | 'anonymous';

export interface AuditTables {
  auditLog: {
    id: Generated<number>;
    at: string;
    actorType: ActorType;
    actorId: string | null;
    ipAddress: string | null;
    action: string;
    targetType: string | null;
    targetId: string | null;
    targetLabel: string | null;
    detail: Record<string, unknown> | null;
  };
  auditKeywords: {
    keyword: string;
    at: string;
    entryId: number;
    actorId: string | null;
    action: string;
  };
}
