import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getErrorCode, getErrorMessage, isRefusal } from '@/models/apiError';
import { createOutboxItemSchema, type OutboxFailure, type OutboxItem } from '@/models/outboxItem';
import type { OutboxLaneName } from './accountStorage';
import { isLive, subscribeToLiveChange, type ConnectionStore } from './connection';
import { ignoreStorageFailure, readAllValues, type EncryptedStorage } from './encryptedStorage';

const RETRY_DELAYS_MS = [5000, 15_000, 60_000];

interface OutboxLaneOptions<Payload> {
  name: OutboxLaneName;
  /** The storage of the signed-in account. */
  storage: EncryptedStorage;
  connectionStore: ConnectionStore;
  payloadSchema: z.ZodType<Payload>;
  /** Items with the same key are sent one at a time, in order. */
  getOrderKey(payload: Payload): string;
  /** Must be idempotent by `item.id`, because a reply can be lost after the server committed. */
  sendItem(item: OutboxItem<Payload>, signal: AbortSignal): Promise<void>;
  /** Runs once an item that was sent or removed is off the disk. */
  onItemDeleted?(id: string): Promise<void>;
}

export interface OutboxLane<Payload> {
  store: StoreApi<{ items: OutboxItem<Payload>[] }>;
  /** Resolves once the item is on disk. An item with the same id is replaced and goes again. */
  enqueueItem(id: string, payload: Payload): Promise<void>;
  retryItem(id: string): void;
  removeItem(id: string): Promise<void>;
  stop(): void;
}

/** The request in flight, or the delay before the next one. Either holds up its order key. */
interface Attempt {
  itemId: string;
  isWaiting: boolean;
  cancel(): void;
}

export async function startOutboxLane<Payload>(
  options: OutboxLaneOptions<Payload>,
): Promise<OutboxLane<Payload>> {
  const { storage, connectionStore } = options;
  const keyPrefix = `${options.name}/`;
  const savedItems = await readAllValues(
    storage,
    keyPrefix,
    createOutboxItemSchema(options.payloadSchema),
  );
  savedItems.sort((left, right) => left.sequence - right.sequence);

  const store = createStore(() => ({ items: savedItems }));
  const attemptsByOrderKey = new Map<string, Attempt>();
  let lastSequence = savedItems.at(-1)?.sequence ?? 0;
  let isStopped = false;

  function canSend(): boolean {
    return !isStopped && isLive(connectionStore.getState());
  }

  function cancelAttempts(predicate: (attempt: Attempt) => boolean): void {
    for (const [orderKey, attempt] of attemptsByOrderKey) {
      if (!predicate(attempt)) continue;
      attempt.cancel();
      attemptsByOrderKey.delete(orderKey);
    }
  }

  function setFailure(id: string, failure: OutboxFailure | null): void {
    const items = store
      .getState()
      .items.map((item) => (item.id === id ? { ...item, failure } : item));
    store.setState({ items });
    const changedItem = items.find((item) => item.id === id);
    if (changedItem) ignoreStorageFailure(storage.writeValue(keyPrefix + id, changedItem));
  }

  function dropItem(id: string): void {
    cancelAttempts((attempt) => attempt.itemId === id);
    store.setState(({ items }) => ({ items: items.filter((item) => item.id !== id) }));
  }

  async function removeItem(id: string): Promise<void> {
    dropItem(id);
    sendNextItems();
    await storage.removeValue(keyPrefix + id);
    await options.onItemDeleted?.(id);
  }

  function handleSendError(item: OutboxItem<Payload>, retryCount: number, error: unknown): void {
    const orderKey = options.getOrderKey(item.payload);
    attemptsByOrderKey.delete(orderKey);
    // The item stays pending for the next connection or, after a 401, the next sign-in.
    if (!canSend() || (isRefusal(error) && error.status === 401)) return;

    const delayMs = RETRY_DELAYS_MS[retryCount];
    if (isRefusal(error) || delayMs === undefined) {
      const message = getErrorMessage(error);
      setFailure(item.id, { code: getErrorCode(error), message, isRefusal: isRefusal(error) });
      sendNextItems();
      return;
    }
    const timer = setTimeout(() => void attemptSend(item, retryCount + 1), delayMs);
    const cancel = (): void => clearTimeout(timer);
    attemptsByOrderKey.set(orderKey, { itemId: item.id, isWaiting: true, cancel });
  }

  async function attemptSend(item: OutboxItem<Payload>, retryCount: number): Promise<void> {
    const controller = new AbortController();
    const attempt = { itemId: item.id, isWaiting: false, cancel: () => controller.abort() };
    attemptsByOrderKey.set(options.getOrderKey(item.payload), attempt);
    try {
      await options.sendItem(item, controller.signal);
      // If the removal fails, the item is sent again after a restart, which the server ignores.
      if (!controller.signal.aborted) ignoreStorageFailure(removeItem(item.id));
    } catch (error) {
      if (!controller.signal.aborted) handleSendError(item, retryCount, error);
    }
  }

  function sendNextItems(): void {
    if (!canSend()) return;
    for (const item of store.getState().items) {
      const isBlocked = attemptsByOrderKey.has(options.getOrderKey(item.payload));
      if (item.failure === null && !isBlocked) void attemptSend(item, 0);
    }
  }

  const unsubscribe = subscribeToLiveChange(connectionStore, (isNowLive) => {
    cancelAttempts((attempt) => attempt.isWaiting);
    if (!isNowLive) return;
    for (const { id, failure } of store.getState().items) {
      if (failure && !failure.isRefusal) setFailure(id, null);
    }
    sendNextItems();
  });

  return {
    store,
    removeItem,
    async enqueueItem(id, payload) {
      const item = { id, sequence: ++lastSequence, payload, failure: null };
      await storage.writeValue(keyPrefix + id, item);
      dropItem(id);
      store.setState(({ items }) => ({ items: [...items, item] }));
      sendNextItems();
    },
    retryItem(id) {
      setFailure(id, null);
      sendNextItems();
    },
    stop() {
      isStopped = true;
      unsubscribe();
      cancelAttempts(() => true);
    },
  };
}
