import type { EncryptedStorage } from './encryptedStorage';

export const OUTBOX_LANE_NAMES = ['comments', 'uploads'] as const;
export type OutboxLaneName = (typeof OUTBOX_LANE_NAMES)[number];

/** The address identifies the server, so that editing a saved server never redirects its outbox. */
export interface Account {
  serverUrl: string;
  userId: string;
}

export interface OutboxEntry extends Account {
  laneName: OutboxLaneName;
  itemId: string;
}

const ROOT_PREFIX = 'account/';

function getServerPrefix(serverUrl: string): string {
  return `${ROOT_PREFIX}${encodeURIComponent(serverUrl)}/`;
}

function getAccountPrefix({ serverUrl, userId }: Account): string {
  return `${getServerPrefix(serverUrl)}${encodeURIComponent(userId)}/`;
}

/** A view of `storage` that can reach only the data of one account. */
export function createAccountStorage(
  storage: EncryptedStorage,
  account: Account,
): EncryptedStorage {
  const accountPrefix = getAccountPrefix(account);
  return {
    readValue: (key, schema) => storage.readValue(accountPrefix + key, schema),
    writeValue: (key, value) => storage.writeValue(accountPrefix + key, value),
    removeValue: (key) => storage.removeValue(accountPrefix + key),
    async listKeys(prefix) {
      const keys = await storage.listKeys(accountPrefix + prefix);
      return keys.map((key) => key.slice(accountPrefix.length));
    },
  };
}

/** The accounts that have anything stored on the device. */
export async function listAccounts(storage: EncryptedStorage): Promise<Account[]> {
  const accountsByPrefix = new Map<string, Account>();
  for (const key of await storage.listKeys(ROOT_PREFIX)) {
    const [, serverUrl = '', userId = ''] = key.split('/').map(decodeURIComponent);
    const account = { serverUrl, userId };
    accountsByPrefix.set(getAccountPrefix(account), account);
  }
  return [...accountsByPrefix.values()];
}

/** Lists the unsent items of every account on the device, without decrypting any. */
export async function listOutboxEntries(storage: EncryptedStorage): Promise<OutboxEntry[]> {
  const keys = await storage.listKeys(ROOT_PREFIX);
  return keys.flatMap((key) => {
    const [, serverUrl, userId, section, itemId] = key.split('/').map(decodeURIComponent);
    const laneName = OUTBOX_LANE_NAMES.find((name) => name === section);
    return serverUrl && userId && laneName && itemId
      ? [{ serverUrl, userId, laneName, itemId }]
      : [];
  });
}

/** Removes what other users of the same server left on the device. */
export async function discardOtherAccounts(
  storage: EncryptedStorage,
  account: Account,
): Promise<void> {
  const accountPrefix = getAccountPrefix(account);
  for (const key of await storage.listKeys(getServerPrefix(account.serverUrl))) {
    if (!key.startsWith(accountPrefix)) await storage.removeValue(key);
  }
}
