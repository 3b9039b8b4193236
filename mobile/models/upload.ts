import { attachmentMimeTypeSchema } from '@watchlamp/contract/attachments';
import type { Call } from '@watchlamp/contract/calls';
import {
  formatRecordLabel,
  recordTypeSchema,
  type RecordReference,
  type RecordType,
  type TypedRecord,
} from '@watchlamp/contract/records';
import { toSearchKey } from '@watchlamp/contract/searchKey';
import { z } from 'zod';

// These are stored formats: every later release must still parse what this one wrote.

/** `label` names the target in Settings, where its record is not loaded. */
const uploadTargetSchema = z.object({ type: recordTypeSchema, id: z.string(), label: z.string() });
export type UploadTarget = z.infer<typeof uploadTargetSchema>;

/** The record or call from which Attach was opened. `target` is null for a call with no incident. */
const attachOriginSchema = z.object({
  key: z.string(),
  label: z.string(),
  target: uploadTargetSchema.nullable(),
});
export type AttachOrigin = z.infer<typeof attachOriginSchema>;

const fileInfoSchema = z.object({
  fileName: z.string(),
  mimeType: attachmentMimeTypeSchema,
  sizeBytes: z.int(),
});
export type FileInfo = z.infer<typeof fileInfoSchema>;

export const queuedUploadSchema = fileInfoSchema.extend({
  description: z.string(),
  target: uploadTargetSchema,
  origin: attachOriginSchema,
});
export type QueuedUpload = z.infer<typeof queuedUploadSchema>;

/** A file has its attachment's id from the moment it is picked, so submitting twice queues it once. */
const draftFileSchema = fileInfoSchema.extend({ id: z.string() });
export type DraftFile = z.infer<typeof draftFileSchema>;

export const uploadDraftSchema = z.object({
  origin: attachOriginSchema,
  files: z.array(draftFileSchema),
  description: z.string(),
  /** Null while the origin's own target is selected. */
  reportNumber: z.string().nullable(),
  /** Still true at launch if the app was killed while a picker was open. */
  isPicking: z.boolean(),
});
export type UploadDraft = z.infer<typeof uploadDraftSchema>;

export function createEmptyDraft(origin: AttachOrigin): UploadDraft {
  return { origin, files: [], description: '', reportNumber: null, isPicking: false };
}

export function getReportTarget(reportNumber: string): UploadTarget {
  return { type: 'report', id: reportNumber, label: `Report ${reportNumber}` };
}

function getRecordTarget(record: TypedRecord): UploadTarget {
  const { type, id } = record;
  if (type === 'report') return getReportTarget(id);
  const label = formatRecordLabel(record);
  return { type, id, label: type === 'incident' ? `Incident ${label}` : label };
}

export function getOriginKey(type: RecordType | 'call', id: string): string {
  return `${type}:${id}`;
}

export function getRecordOrigin(record: TypedRecord): AttachOrigin {
  const target = getRecordTarget(record);
  return { key: getOriginKey(record.type, record.id), label: target.label, target };
}

export function getCallOrigin({
  id,
  number,
  incidentId,
}: Pick<Call, 'id' | 'number' | 'incidentId'>): AttachOrigin {
  const label = `Incident of call ${number}`;
  const target: UploadTarget | null = incidentId
    ? { type: 'incident', id: incidentId, label }
    : null;
  return { key: getOriginKey('call', id), label: `Call ${number}`, target };
}

/** A report number that was typed offline is still in the officer's spelling. */
export function isSameTarget(left: RecordReference, right: RecordReference): boolean {
  if (left.type !== right.type) return false;
  return left.type === 'report'
    ? toSearchKey(left.id) === toSearchKey(right.id)
    : left.id === right.id;
}
