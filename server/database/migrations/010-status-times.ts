export const STATUS_TIMES_SQL = `
-- Dispatch's own unit statuses: a fact from the field has assigned_at.
create index dispatch_statuses_by_arrival on call_facts (received_at)
  where unit_id is not null and assigned_at is null;
`;
