export type AttachmentTables = object;
