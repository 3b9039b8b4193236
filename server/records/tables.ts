export type RecordTables = object;
