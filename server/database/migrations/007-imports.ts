export const IMPORTS_SQL = `
create table import_uploads (
  id uuid primary key,
  kind text not null,
  file_name text not null,
  size_bytes bigint not null,
  created_by text not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  status text not null,
  run_id uuid,
  is_stop_requested boolean not null default false,
  options json,
  progress json,
  failure text
);
`;
