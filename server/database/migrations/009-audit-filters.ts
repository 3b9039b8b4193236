export const AUDIT_FILTERS_SQL = `
-- Without these, a common name with a rare second filter reads all of that name's entries.
-- The actor leads, so the keywords of one entry land on few pages.
create index audit_keywords_by_actor on audit_keywords (actor_id, keyword, at, entry_id);
-- Searches and views write most keywords, and are frequent enough to be found by the primary key.
create index audit_keywords_by_action on audit_keywords (keyword, action, at, entry_id)
  where action not in ('record.search', 'record.view');
`;
