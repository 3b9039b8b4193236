export const ATTACHMENTS_SQL = ``;
