export const LINK_SQL = `
create table link_keys (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  key_hash text not null unique,
  created_at timestamptz not null,
  last_used_at timestamptz,
  revoked_at timestamptz
);

create table tombstones (
  list text not null,
  id text not null,
  removed_at timestamptz not null,
  primary key (list, id)
);

create table field_action_counter (last_sequence bigint not null);
insert into field_action_counter values (0);

create table field_actions (
  sequence bigint primary key,
  action json not null
);
`;
