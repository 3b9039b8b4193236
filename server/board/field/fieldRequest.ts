import type { FieldAction } from '@watchlamp/contract/link/actions';
import type { User } from '@watchlamp/contract/users';
import type { Session } from '../../accounts/sessions';
import type { AuditSubject, AuditWriter } from '../../audit/auditLog';
import type { Database, Transaction } from '../../database/schema';
import { RequestError } from '../../http/requestError';
import { recordFieldAction } from '../../link/fieldActions';
import { lockBoard } from '../boardLock';
import { getCall } from '../queries';

/** An officer's request whose transaction holds the board lock. */
export interface FieldRequest {
  transaction: Transaction;
  user: User;
  now: Date;
}

export interface FieldResult<Reply> {
  reply: Reply;
  /** Null for a repeat, which changed nothing. */
  action: FieldAction | null;
}

export function getUserUnitId({ unitId }: User): string {
  if (unitId) return unitId;
  throw new RequestError(409, 'no_unit', 'You have no unit. Ask your administrator to assign one.');
}

/** The text of a comment stays out of the audit log. */
async function describeAction(
  transaction: Transaction,
  action: FieldAction,
): Promise<AuditSubject> {
  const { id: actionId, userId, at, kind, ...fields } = action;
  const detail = kind === 'comment' ? { actionId } : { actionId, ...fields };
  if ('callId' in action && action.callId) {
    const { id, number } = await getCall(transaction, action.callId);
    return { targetType: 'call', targetId: id, targetLabel: number, detail };
  }
  return 'unitId' in action ? { targetType: 'unit', targetId: action.unitId, detail } : { detail };
}

/** Commits a change together with its events, its audit row and its action for the link. */
export function runFieldRequest<Reply>(
  database: Database,
  { caller, now, writeAudit }: { caller: Session; now: Date; writeAudit: AuditWriter },
  applyChange: (request: FieldRequest) => Promise<FieldResult<Reply>>,
): Promise<Reply> {
  return database.transaction().execute(async (transaction) => {
    await lockBoard(transaction);
    const { reply, action } = await applyChange({ transaction, user: caller.user, now });
    if (action) {
      await writeAudit(transaction, await describeAction(transaction, action));
      await recordFieldAction(transaction, action);
    }
    return reply;
  });
}
