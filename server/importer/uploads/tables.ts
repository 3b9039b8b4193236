import type { ImportUpload } from '@watchlamp/contract/import';
import type { Generated } from 'kysely';

export interface ImportTables {
  importUploads: ImportUpload & {
    /** Also the heartbeat of a run. */
    updatedAt: string;
    /** The one run that may write this row. A run that was given up as dead stops on a mismatch. */
    runId: string | null;
    isStopRequested: Generated<boolean>;
  };
}
