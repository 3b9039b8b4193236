import type { AuditWriter } from '../audit/auditLog';
import type { ServerContext } from '../context';
import { createHashQueue } from './hashQueue';

/** The server context, extended with what belongs to one request. */
export interface AccountContext extends ServerContext {
  now: Date;
  writeAudit: AuditWriter;
  /** Never await this inside a transaction: the queue can be seconds long at shift change. */
  queueHash<Result>(task: () => Promise<Result>): Promise<Result>;
}

export type AccountContextFactory = (input: {
  now: Date;
  writeAudit: AuditWriter;
  request: { ip: string };
}) => AccountContext;

export function createAccountContextFactory(context: ServerContext): AccountContextFactory {
  const hashQueue = createHashQueue();
  return ({ now, writeAudit, request }) => {
    // Read now: the address is gone once the caller disconnects, which can precede the audit row.
    const ipAddress = request.ip;
    return {
      ...context,
      now,
      writeAudit: (database, entry) => writeAudit(database, { ipAddress, ...entry }),
      queueHash: (task) => hashQueue(ipAddress, task),
    };
  };
}
