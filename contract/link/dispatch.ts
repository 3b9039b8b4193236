import { z } from 'zod';
import { dispositionSchema, zoneSchema } from '../agency';
import { ASSIGNMENT_STATUSES, prioritySchema } from '../calls';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  labelSchema,
  longTextSchema,
  MAX_LABEL_LENGTH,
  MAX_LONG_TEXT_LENGTH,
} from '../primitives';
import { releaseSchema } from '../release';
import { timerMinutesSchema } from '../timers';
import {
  createOptionalSchema,
  linkInstantSchema,
  linkItemSchema,
  optionalLabelSchema,
} from './item';

export const systemItemSchema = linkItemSchema.extend({
  release: releaseSchema,
  mobileLicensed: z.boolean(),
});

export const dispatchItemSchemas = {
  zones: linkItemSchema.extend(zoneSchema.shape),
  dispositions: linkItemSchema.extend(dispositionSchema.shape),
  units: linkItemSchema.extend({
    id: idSchema,
    zoneId: idSchema,
    inService: z.boolean().nullish(),
  }),
  calls: linkItemSchema.extend({
    id: idSchema,
    number: idSchema,
    nature: labelSchema,
    priority: prioritySchema,
    // A call from an unknown location must still reach the field, so the address may be empty.
    address: createTextSchema(MAX_LABEL_LENGTH).trim(),
    zoneId: idSchema,
    createdAt: linkInstantSchema,
    incidentId: createOptionalSchema(idSchema),
    clearedAt: createOptionalSchema(linkInstantSchema),
    disposition: optionalLabelSchema,
    reopenedAt: createOptionalSchema(linkInstantSchema),
  }),
  assignments: linkItemSchema.extend({
    callId: idSchema,
    unitId: idSchema,
    status: z.enum([...ASSIGNMENT_STATUSES, 'available']),
    at: linkInstantSchema,
    timerMinutes: timerMinutesSchema.nullish(),
  }),
  comments: linkItemSchema.extend({
    id: idSchema,
    callId: idSchema,
    authorId: idSchema,
    authorName: optionalLabelSchema,
    text: longTextSchema,
    createdAt: linkInstantSchema,
  }),
  stateReturns: linkItemSchema.extend({
    id: idSchema,
    callId: idSchema,
    queryType: labelSchema,
    receivedAt: linkInstantSchema,
    // Shown verbatim, so leading spaces are not trimmed.
    body: createTextSchema(MAX_LONG_TEXT_LENGTH),
  }),
  callerLocations: linkItemSchema.extend({
    callId: idSchema,
    phone: optionalLabelSchema,
    latitude: z.number().min(-90).max(90).nullish(),
    longitude: z.number().min(-180).max(180).nullish(),
    uncertaintyMeters: z.int32().nonnegative().nullish(),
    carrier: optionalLabelSchema,
    receivedAt: linkInstantSchema,
  }),
  hazards: linkItemSchema.extend({
    id: idSchema,
    address: labelSchema,
    text: longTextSchema,
    activeUntil: createOptionalSchema(dateSchema),
  }),
};
