import type { ImportKind } from '@watchlamp/contract/import';
import { LINK_KEY_FIELDS, linkItemSchemas } from '@watchlamp/contract/link/changes';
import { userIdSchema, userProfileSchema } from '@watchlamp/contract/users';
import type { z } from 'zod';
import {
  DISPOSITION_FIELDS,
  HAZARD_FIELDS,
  UNIT_FIELDS,
  USER_FIELDS,
  ZONE_FIELDS,
} from './columns/agencyFields';
import {
  ASSIGNMENT_FIELDS,
  CALL_FIELDS,
  CALLER_LOCATION_FIELDS,
  COMMENT_FIELDS,
  STATE_RETURN_FIELDS,
} from './columns/callFields';
import { UPDATED_AT_FIELD, type ImportField } from './columns/importField';
import {
  INCIDENT_FIELDS,
  INVOLVEMENT_FIELDS,
  PERSON_FIELDS,
  PROPERTY_FIELDS,
  REPORT_FIELDS,
  VEHICLE_FIELDS,
  WARNING_FIELDS,
} from './columns/recordFields';

interface Batching {
  rowCount: number;
  /** How many batches are written at once. */
  concurrency: number;
}

const RECORD_BATCHING: Batching = { rowCount: 1000, concurrency: 4 };
/** A batch of a dispatch list holds the board lock, for which live dispatches wait. */
const DISPATCH_BATCHING: Batching = { rowCount: 250, concurrency: 1 };

export type ImportItem = Record<string, unknown>;
export type LinkImportKind = Exclude<ImportKind, 'users'>;

export interface KindDefinition {
  schema: z.ZodObject<Record<string, z.ZodType>>;
  fields: ImportField[];
  keyFields: [string, ...string[]];
  tableName: string;
  batching: Batching;
}

function defineLinkKind(
  kind: LinkImportKind,
  fields: ImportField[],
  batching: Batching,
  overrides: Partial<Pick<KindDefinition, 'keyFields' | 'tableName'>> = {},
): KindDefinition {
  return {
    schema: linkItemSchemas[kind],
    fields: [...fields, UPDATED_AT_FIELD],
    keyFields: [LINK_KEY_FIELDS[kind] ?? 'id'],
    tableName: kind,
    batching,
    ...overrides,
  };
}

const importedUserSchema = userProfileSchema
  .partial()
  .extend({ id: userIdSchema, displayName: userProfileSchema.shape.displayName });

export const KIND_DEFINITIONS: Record<ImportKind, KindDefinition> = {
  persons: defineLinkKind('persons', PERSON_FIELDS, RECORD_BATCHING),
  vehicles: defineLinkKind('vehicles', VEHICLE_FIELDS, RECORD_BATCHING),
  properties: defineLinkKind('properties', PROPERTY_FIELDS, RECORD_BATCHING),
  incidents: defineLinkKind('incidents', INCIDENT_FIELDS, RECORD_BATCHING),
  reports: defineLinkKind('reports', REPORT_FIELDS, RECORD_BATCHING),
  warnings: defineLinkKind('warnings', WARNING_FIELDS, RECORD_BATCHING),
  involvements: defineLinkKind('involvements', INVOLVEMENT_FIELDS, RECORD_BATCHING),
  hazards: defineLinkKind('hazards', HAZARD_FIELDS, DISPATCH_BATCHING),
  zones: defineLinkKind('zones', ZONE_FIELDS, DISPATCH_BATCHING),
  units: defineLinkKind('units', UNIT_FIELDS, DISPATCH_BATCHING),
  dispositions: defineLinkKind('dispositions', DISPOSITION_FIELDS, DISPATCH_BATCHING),
  calls: defineLinkKind('calls', CALL_FIELDS, DISPATCH_BATCHING),
  assignments: defineLinkKind('assignments', ASSIGNMENT_FIELDS, DISPATCH_BATCHING, {
    keyFields: ['callId', 'unitId', 'status', 'at'],
    tableName: 'callFacts',
  }),
  comments: defineLinkKind('comments', COMMENT_FIELDS, DISPATCH_BATCHING, {
    tableName: 'callComments',
  }),
  stateReturns: defineLinkKind('stateReturns', STATE_RETURN_FIELDS, DISPATCH_BATCHING),
  callerLocations: defineLinkKind('callerLocations', CALLER_LOCATION_FIELDS, DISPATCH_BATCHING),
  users: {
    schema: importedUserSchema,
    fields: USER_FIELDS,
    keyFields: ['id'],
    tableName: 'users',
    batching: DISPATCH_BATCHING,
  },
};
