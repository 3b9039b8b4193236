export const AGENCY_SQL = `
create table agency (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  time_zone text not null,
  minimum_release text not null,
  status_timers jsonb not null,
  use_notice text,
  second_factor_required boolean,
  release text,
  mobile_licensed boolean not null default false,
  system_updated_at timestamptz,
  version integer not null default 1
);
create unique index agency_single_row on agency ((true));

create table zones (
  id text primary key,
  name text not null,
  updated_at timestamptz not null
);

create table dispositions (
  code text primary key,
  label text not null,
  updated_at timestamptz not null
);
`;
