export const BOARD_SQL = ``;
