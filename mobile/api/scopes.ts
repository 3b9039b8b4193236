import type { QueryClient } from '@tanstack/react-query';
import type { SessionEndReason } from '@watchlamp/contract/sessions';
import type { Cipher } from '@/device/cryptography';
import type { DeviceServices } from '@/device/services';
import type { ConnectionStore } from '@/stores/connection';
import type { EncryptedStorage } from '@/stores/encryptedStorage';
import type { ServerClock } from '@/stores/serverClock';
import type { SessionStorage, SessionStore } from '@/stores/session';
import type { ApiClient } from './client';
import type { Transport } from './transport';

/** What exists from launch to exit. */
export interface AppScope {
  services: DeviceServices;
  transport: Transport;
  cipher: Cipher;
  deviceStorage: EncryptedStorage;
  sessionStorage: SessionStorage;
  /** The file picks in progress. A pick can outlast the session that started it. */
  activePickIds: Set<string>;
}

/** What exists from sign-in to the end of the session. */
export interface SessionScope extends AppScope {
  sessionStore: SessionStore;
  /** Outlives the session: it holds this user's outbox and drafts for this server. */
  accountStorage: EncryptedStorage;
  api: ApiClient;
  queryClient: QueryClient;
  connectionStore: ConnectionStore;
  serverClock: ServerClock;
  endSession: (reason: SessionEndReason) => void;
}
