export const DISPATCH_CLOCK_SQL = `
alter table call_facts add column dispatch_at timestamptz;
create index dispatch_facts_by_time on call_facts (at) where dispatch_at is null;
`;
