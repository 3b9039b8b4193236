import type { FieldAction } from '@watchlamp/contract/link/actions';

/** What makes two actions the same. Ids are left out, because a doubled action could get a new one. */
const KEY_FIELDS: Record<FieldAction['kind'], string[]> = {
  comment: ['userId', 'callId', 'text'],
  attachment: ['userId', 'fileName', 'sha256'],
  status: ['callId', 'unitId', 'status'],
  delivery: ['callId', 'unitId', 'delivery'],
  clear: ['callId'],
  unitStatus: ['unitId', 'status', 'at'],
  checkIn: ['unitId', 'at'],
};

type ActionFields = Pick<FieldAction, 'kind'> & Record<string, unknown>;

export function getActionKey(action: ActionFields) {
  return [action.kind, ...KEY_FIELDS[action.kind].map((field) => action[field])].join(' ');
}

/** What the app has confirmed to its users, recorded on their side of the network. */
export function createLedger() {
  const confirmedKeys = new Set<string>();
  /** Includes replies to repeats, whose `at` is that of whatever gave the unit the status. */
  const unitStatuses: (ActionFields & { at: string })[] = [];
  return {
    confirmedKeys,
    unitStatuses,
    confirmAction: (action: ActionFields) => void confirmedKeys.add(getActionKey(action)),
  };
}

export type Ledger = ReturnType<typeof createLedger>;
