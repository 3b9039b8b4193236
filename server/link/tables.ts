import type { FieldAction } from '@watchlamp/contract/link/actions';
import type { LinkListName } from '@watchlamp/contract/link/changes';
import type { Generated } from 'kysely';

export interface LinkTables {
  linkKeys: {
    id: Generated<string>;
    name: string;
    keyHash: string;
    createdAt: string;
    lastUsedAt: string | null;
    revokedAt: string | null;
  };
  tombstones: { list: LinkListName; id: string; removedAt: string };
  fieldActionCounter: { lastSequence: number };
  fieldActions: { sequence: number; action: FieldAction };
}
