import { z } from 'zod';
import { warningKindSchema } from '../badges';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  labelSchema,
  longTextSchema,
} from '../primitives';
import { searchableTypeSchema } from '../records';
import {
  createOptionalSchema,
  linkInstantSchema,
  linkItemSchema,
  optionalLabelSchema,
} from './item';

export const MAX_ALIAS_COUNT = 100;
export const MAX_DESCRIPTION_LENGTH = 4000;

export const recordItemSchemas = {
  persons: linkItemSchema.extend({
    id: idSchema,
    lastName: labelSchema,
    firstName: optionalLabelSchema,
    middleName: optionalLabelSchema,
    aliases: z.array(labelSchema).max(MAX_ALIAS_COUNT).nullish(),
    dob: createOptionalSchema(dateSchema),
    sex: optionalLabelSchema,
    licenseNumber: optionalLabelSchema,
    licenseState: optionalLabelSchema,
    description: createTextSchema(MAX_DESCRIPTION_LENGTH).trim().nullish(),
    address: optionalLabelSchema,
  }),
  vehicles: linkItemSchema.extend({
    id: idSchema,
    plate: idSchema,
    plateState: optionalLabelSchema,
    vin: optionalLabelSchema,
    make: optionalLabelSchema,
    model: optionalLabelSchema,
    year: z.int().min(1800).max(2200).nullish(),
    color: optionalLabelSchema,
  }),
  properties: linkItemSchema.extend({
    id: idSchema,
    serial: optionalLabelSchema,
    description: createRequiredTextSchema(MAX_DESCRIPTION_LENGTH),
    category: optionalLabelSchema,
  }),
  incidents: linkItemSchema.extend({
    id: idSchema,
    number: idSchema,
    occurredAt: linkInstantSchema,
    type: labelSchema,
    address: optionalLabelSchema,
  }),
  reports: linkItemSchema.extend({
    number: idSchema,
    title: optionalLabelSchema,
    incidentId: createOptionalSchema(idSchema),
  }),
  warnings: linkItemSchema.extend({
    id: idSchema,
    recordType: searchableTypeSchema,
    recordId: idSchema,
    kind: warningKindSchema,
    text: longTextSchema,
    activeUntil: createOptionalSchema(dateSchema),
  }),
  involvements: linkItemSchema.extend({
    id: idSchema,
    fromType: searchableTypeSchema,
    fromId: idSchema,
    toType: searchableTypeSchema,
    toId: idSchema,
    role: labelSchema,
  }),
};
