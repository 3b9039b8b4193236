import { z } from 'zod';
import { createTextSchema, instantSchema, MAX_LABEL_LENGTH } from '../primitives';

/** Base of every link item. An item older than the stored `updatedAt` is ignored. */
export const linkItemSchema = z.object({
  updatedAt: instantSchema
    .nullish()
    .describe('When the source changed this item. The default is the time of arrival.'),
});

export const optionalLabelSchema = createTextSchema(MAX_LABEL_LENGTH).trim().nullish();
