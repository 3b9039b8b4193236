export const ACCOUNTS_SQL = `
create table users (
  id text primary key,
  display_name text not null,
  unit_id text,
  permissions text[] not null,
  mobile_enabled boolean not null,
  is_administrator boolean not null,
  password_hash text,
  disabled_at timestamptz,
  created_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id text not null references users,
  kind text not null check (kind in ('officer', 'administrator')),
  device_name text,
  created_at timestamptz not null,
  last_active_at timestamptz not null,
  expires_at timestamptz not null,
  ended_at timestamptz
);
create index sessions_by_user on sessions (user_id);

create table user_prefs (
  user_id text primary key references users,
  zone_ids text[] not null,
  unit_ids text[] not null,
  only_my_calls boolean not null,
  auto_scroll boolean not null
);

create table audit_log (
  id bigint generated always as identity primary key,
  at timestamptz not null,
  actor_type text not null check (actor_type in ('user', 'link', 'command', 'anonymous')),
  actor_id text,
  ip_address text,
  action text not null,
  target_type text,
  target_id text,
  detail jsonb
);
`;
