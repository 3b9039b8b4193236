import type { ImportKind } from '@watchlamp/contract/import';
import { linkItemSchemas } from '@watchlamp/contract/link/changes';
import { userIdSchema, userProfileSchema } from '@watchlamp/contract/users';
import type { z } from 'zod';
import {
  DISPOSITION_FIELDS,
  HAZARD_FIELDS,
  UNIT_FIELDS,
  USER_FIELDS,
  ZONE_FIELDS,
} from './columns/agencyFields';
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

const RECORD_BATCH_SIZE = 2000;
/** A batch of a dispatch list holds the board lock, for which live dispatches wait. */
const DISPATCH_BATCH_SIZE = 250;

export type ImportItem = Record<string, unknown>;
export type LinkImportKind = Exclude<ImportKind, 'users'>;

export interface KindDefinition {
  schema: z.ZodObject<Record<string, z.ZodType>>;
  fields: ImportField[];
  keyField: string;
  batchSize: number;
}

function defineLinkKind(
  kind: LinkImportKind,
  fields: ImportField[],
  batchSize: number,
  keyField = 'id',
): KindDefinition {
  return {
    schema: linkItemSchemas[kind],
    fields: [...fields, UPDATED_AT_FIELD],
    keyField,
    batchSize,
  };
}

const importedUserSchema = userProfileSchema
  .partial()
  .extend({ id: userIdSchema, displayName: userProfileSchema.shape.displayName });

export const KIND_DEFINITIONS: Record<ImportKind, KindDefinition> = {
  persons: defineLinkKind('persons', PERSON_FIELDS, RECORD_BATCH_SIZE),
  vehicles: defineLinkKind('vehicles', VEHICLE_FIELDS, RECORD_BATCH_SIZE),
  properties: defineLinkKind('properties', PROPERTY_FIELDS, RECORD_BATCH_SIZE),
  incidents: defineLinkKind('incidents', INCIDENT_FIELDS, RECORD_BATCH_SIZE),
  reports: defineLinkKind('reports', REPORT_FIELDS, RECORD_BATCH_SIZE, 'number'),
  warnings: defineLinkKind('warnings', WARNING_FIELDS, RECORD_BATCH_SIZE),
  involvements: defineLinkKind('involvements', INVOLVEMENT_FIELDS, RECORD_BATCH_SIZE),
  hazards: defineLinkKind('hazards', HAZARD_FIELDS, DISPATCH_BATCH_SIZE),
  zones: defineLinkKind('zones', ZONE_FIELDS, DISPATCH_BATCH_SIZE),
  units: defineLinkKind('units', UNIT_FIELDS, DISPATCH_BATCH_SIZE),
  dispositions: defineLinkKind('dispositions', DISPOSITION_FIELDS, DISPATCH_BATCH_SIZE, 'code'),
  users: {
    schema: importedUserSchema,
    fields: USER_FIELDS,
    keyField: 'id',
    batchSize: DISPATCH_BATCH_SIZE,
  },
};
