import type { StatusTimers } from '@watchlamp/contract/timers';
import type { Generated } from 'kysely';

export interface AgencyTables {
  agency: {
    id: Generated<string>;
    name: string;
    timeZone: string;
    minimumRelease: string;
    statusTimers: StatusTimers;
    useNotice: string | null;
    /** Null until the first administrator has decided. */
    secondFactorRequired: boolean | null;
    release: string | null;
    mobileLicensed: Generated<boolean>;
    systemUpdatedAt: string | null;
    version: Generated<number>;
  };
  zones: { id: string; name: string; updatedAt: string };
  dispositions: { code: string; label: string; updatedAt: string };
}
