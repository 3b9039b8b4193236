import type { WarningKind } from '@watchlamp/contract/badges';
import type {
  Incident,
  Person,
  Property,
  Report,
  SearchableType,
  Vehicle,
} from '@watchlamp/contract/records';

export type NameField = 'last' | 'first';

export interface RecordTables {
  persons: Person & {
    lastKey: string;
    firstKey: string;
    licenseKey: string | null;
    licenseStateKey: string | null;
    updatedAt: string;
  };
  alternateNames: {
    personId: string;
    lastKey: string;
    firstKey: string;
    dob: string | null;
    isWholeName: boolean;
  };
  nameSignatures: { nameField: NameField; signature: string; nameKey: string };
  vehicles: Vehicle & {
    plateKey: string;
    foldedPlateKey: string;
    plateTokens: string[];
    stateKey: string | null;
    vinKey: string | null;
    foldedVinKey: string | null;
    updatedAt: string;
  };
  properties: Property & { serialKey: string | null; descriptionWords: string; updatedAt: string };
  incidents: Incident & { numberKey: string; updatedAt: string };
  reports: Report & { numberKey: string; updatedAt: string };
  warnings: {
    id: string;
    recordType: SearchableType;
    recordId: string;
    kind: WarningKind;
    text: string;
    activeUntil: string | null;
    updatedAt: string;
  };
  involvements: {
    id: string;
    fromType: SearchableType;
    fromId: string;
    toType: SearchableType;
    toId: string;
    role: string;
    updatedAt: string;
  };
}
