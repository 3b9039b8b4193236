import type { Kysely, Transaction as KyselyTransaction } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { AgencyTables } from '../agency/tables';
import type { AttachmentTables } from '../attachments/tables';
import type { AuditTables } from '../audit/tables';
import type { BoardTables } from '../board/tables';
import type { ImportTables } from '../importer/uploads/tables';
import type { LinkTables } from '../link/tables';
import type { PrefsTables } from '../prefs/tables';
import type { RecordTables } from '../records/tables';

export type Tables = AccountTables &
  AgencyTables &
  AttachmentTables &
  AuditTables &
  BoardTables &
  ImportTables &
  LinkTables &
  PrefsTables &
  RecordTables;

/** Accepts a transaction too. A function that requires one takes `Transaction`. */
export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;
