/** Separate from the root, because `require.context` exists only under Metro. */
export const routes = require.context('./app');
