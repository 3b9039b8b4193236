export const BOARD_SQL = `
create table board (revision bigint not null);
insert into board values (0);

create table board_events (
  revision bigint primary key,
  name text not null,
  payload json not null,
  created_at timestamptz not null
);

create table calls (
  id text primary key,
  number text not null,
  nature text not null,
  priority integer not null,
  address text not null,
  building_key text collate "C",
  apartment_key text collate "C",
  zone_id text not null,
  created_at timestamptz not null,
  incident_id text,
  updated_at timestamptz not null
);
create index calls_by_building on calls (building_key, created_at);
create index calls_by_apartment on calls (building_key, apartment_key, created_at);

create table call_facts (
  call_id text not null,
  unit_id text,
  kind text not null,
  at timestamptz not null,
  timer_minutes integer,
  disposition text,
  assigned_at timestamptz,
  updated_at timestamptz not null,
  received_at timestamptz not null
);
create unique index call_facts_key on call_facts (call_id, coalesce(unit_id, ''), kind, at);

create table units (
  id text primary key,
  zone_id text not null,
  updated_at timestamptz not null
);

create table unit_facts (
  unit_id text not null,
  kind text not null,
  at timestamptz not null,
  primary key (unit_id, kind, at)
);

create table call_comments (
  id text primary key,
  call_id text not null,
  sequence integer,
  author_id text not null,
  author_name text not null,
  text text not null,
  created_at timestamptz not null,
  written_at timestamptz,
  updated_at timestamptz not null
);
create index call_comments_by_call on call_comments (call_id);

create table comment_counters (
  call_id text primary key,
  last_sequence integer not null
);

create table field_comments (
  id text primary key,
  comment json not null
);

create table state_returns (
  id text primary key,
  call_id text not null,
  query_type text not null,
  received_at timestamptz not null,
  body text not null,
  updated_at timestamptz not null
);
create index state_returns_by_call on state_returns (call_id);

create table caller_locations (
  call_id text primary key,
  phone text,
  latitude double precision,
  longitude double precision,
  uncertainty_meters integer,
  carrier text,
  received_at timestamptz not null,
  updated_at timestamptz not null
);

create table hazards (
  id text primary key,
  address text not null,
  building_key text collate "C",
  apartment_key text collate "C",
  text text not null,
  active_until date,
  updated_at timestamptz not null
);
create index hazards_by_building on hazards (building_key);

create table assignments (
  call_id text not null,
  unit_id text not null,
  assigned_at timestamptz not null,
  released_at timestamptz,
  call_unit json
);
create index assignments_by_call on assignments (call_id);
create index assignments_by_start on assignments (unit_id, assigned_at);
create index assignments_by_release on assignments (unit_id, released_at);

create table published_calls (
  id text primary key,
  call json not null,
  is_open boolean not null,
  building_key text collate "C",
  incident_id text,
  timeline_hash text,
  brief_hash text not null,
  warnings_hash text not null,
  brief_date date not null
);
create index published_open_calls on published_calls (building_key) where is_open;

create table published_units (
  id text primary key,
  unit json not null
);
`;
