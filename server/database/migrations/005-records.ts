export const RECORDS_SQL = ``;
