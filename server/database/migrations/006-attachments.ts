export const ATTACHMENTS_SQL = `
create table attachments (
  id uuid primary key,
  target_type text not null
    check (target_type in ('person', 'vehicle', 'property', 'incident', 'report')),
  target_id text not null,
  file_name text not null,
  mime_type text not null,
  size_bytes integer not null,
  sha256 text not null,
  storage_key text not null unique,
  description text not null,
  created_by text not null references users,
  created_by_name text not null,
  created_at timestamptz not null
);
create index attachments_by_target on attachments (target_type, target_id);
`;
