import { z } from 'zod';
import { startOutboxLane, type OutboxLane } from '@/stores/outboxLane';
import type { AppScope, SessionScope } from './scopes';

export interface UploadOutbox {
  lane: OutboxLane<unknown>;
}

export async function startUploadOutbox(scope: SessionScope): Promise<UploadOutbox> {
  const lane = await startOutboxLane({
    name: 'uploads',
    storage: scope.accountStorage,
    connectionStore: scope.connectionStore,
    payloadSchema: z.unknown(),
    getOrderKey: () => 'uploads',
    sendItem: () => Promise.reject(new Error('sendItem is not implemented')),
  });
  return { lane };
}

/** Runs while no session is open: at launch, before a session starts and after one ends. */
export async function removeUnreferencedFiles(_scope: AppScope): Promise<void> {}
