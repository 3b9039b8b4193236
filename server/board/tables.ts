export type BoardTables = object;
