export const RECORDS_SQL = `
-- Search keys use the "C" collation, under which a prefix is a range of a B-tree.
create table persons (
  id text primary key,
  last_name text not null,
  first_name text,
  middle_name text,
  aliases text[] not null,
  dob date,
  sex text,
  license_number text,
  license_state text,
  description text,
  address text,
  last_key text collate "C" not null,
  first_key text collate "C" not null,
  license_key text collate "C",
  license_state_key text collate "C",
  updated_at timestamptz not null
);
create index persons_last_key on persons (last_key, first_key) include (dob, id);
create index persons_first_key on persons (first_key, last_key) include (dob, id);
create index persons_dob on persons (dob) where dob is not null;
create index persons_license_key on persons (license_key) where license_key is not null;

-- Aliases and the parts of compound names. Most persons have no row here.
create table alternate_names (
  person_id text not null,
  last_key text collate "C" not null,
  first_key text collate "C" not null,
  dob date,
  is_whole_name boolean not null
);
create index alternate_names_person_id on alternate_names (person_id);
create index alternate_names_last_key on alternate_names (last_key, first_key);
create index alternate_names_first_key on alternate_names (first_key, last_key);
create index alternate_names_dob on alternate_names (dob) where dob is not null;

-- Not unique: a duplicate is harmless, and a constraint would make concurrent imports wait.
create table name_signatures (
  name_field text collate "C" not null,
  signature text collate "C" not null,
  name_key text collate "C" not null
);
create index name_signatures_signature on name_signatures (signature, name_field, name_key);

create table vehicles (
  id text primary key,
  plate text not null,
  plate_state text,
  vin text,
  make text,
  model text,
  year integer,
  color text,
  plate_key text collate "C" not null,
  folded_plate_key text collate "C" not null,
  plate_tokens text[] collate "C" not null,
  state_key text collate "C",
  vin_key text collate "C",
  folded_vin_key text collate "C",
  updated_at timestamptz not null
);
create index vehicles_folded_plate_key on vehicles (folded_plate_key);
-- Every search scans a GIN index's pending list, so it is kept short (in kilobytes).
create index vehicles_plate_tokens on vehicles using gin (plate_tokens)
  with (gin_pending_list_limit = 1024);
create index vehicles_state_key on vehicles (state_key);
create index vehicles_vin_suffix on vehicles (reverse(folded_vin_key));

create table properties (
  id text primary key,
  serial text,
  description text not null,
  category text,
  serial_key text collate "C",
  description_words tsvector not null,
  updated_at timestamptz not null
);
create index properties_serial_key on properties (serial_key) where serial_key is not null;
create index properties_description_words on properties using gin (description_words)
  with (gin_pending_list_limit = 1024);

create table incidents (
  id text primary key,
  number text not null,
  occurred_at timestamptz not null,
  type text not null,
  address text,
  number_key text collate "C" not null,
  updated_at timestamptz not null
);
create index incidents_number_key on incidents (number_key);
create index incidents_occurred_at on incidents (occurred_at);

-- The tables below have no foreign keys: their rows may arrive before the records they name.
create table reports (
  number text primary key,
  title text,
  incident_id text,
  number_key text collate "C" not null,
  updated_at timestamptz not null
);
create index reports_number_key on reports (number_key);
create index reports_incident_id on reports (incident_id);

-- A broad search follows thousands of references, and the "C" collation compares them fastest.
create table warnings (
  id text primary key,
  record_type text collate "C" not null,
  record_id text collate "C" not null,
  kind text not null,
  text text not null,
  active_until date,
  updated_at timestamptz not null
);
create index warnings_record on warnings (record_id, record_type) include (kind, active_until);

create table involvements (
  id text primary key,
  from_type text collate "C" not null,
  from_id text collate "C" not null,
  to_type text collate "C" not null,
  to_id text collate "C" not null,
  role text not null,
  updated_at timestamptz not null
);
create index involvements_from on involvements (from_id, from_type) include (to_id, to_type);
create index involvements_to on involvements (to_id, to_type) include (from_id, from_type);
`;
