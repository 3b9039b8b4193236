export const ACCOUNTS_SQL = `
create function normalize_user_text(value text) returns text language sql immutable
  return lower(regexp_replace(normalize(value, nfkd), '[\\u0300-\\u036f\\u2019''-]', '', 'g'));

create table users (
  id text primary key,
  display_name text not null,
  unit_id text,
  permissions text[] not null,
  mobile_enabled boolean not null,
  is_administrator boolean not null,
  email text,
  password_hash text,
  must_change_password boolean not null default false,
  totp_secret text,
  pending_totp_secret text,
  last_totp_counter bigint,
  recovery_code_hashes text[] not null default '{}',
  failure_times timestamptz[] not null default '{}',
  locked_at timestamptz,
  last_sign_in_at timestamptz,
  disabled_at timestamptz,
  created_at timestamptz not null,
  search_text text not null generated always as (
    normalize_user_text(
      id || ' ' || display_name || ' ' || coalesce(unit_id, '') || ' ' || coalesce(email, '')
    )
  ) stored
);
create index users_by_name on users (lower(display_name), id);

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

create table sign_in_challenges (
  token_hash text primary key,
  user_id text not null references users,
  kind text not null check (kind in ('officer', 'administrator')),
  device_name text,
  second_factor text,
  use_notice_acknowledged boolean not null,
  expires_at timestamptz not null
);
create index sign_in_challenges_by_user on sign_in_challenges (user_id);

create table password_codes (
  user_id text not null references users,
  code_hash text not null,
  expires_at timestamptz not null,
  primary key (user_id, code_hash)
);

create table user_prefs (
  user_id text primary key references users,
  zone_ids text[] not null,
  unit_ids text[] not null,
  only_my_calls boolean not null,
  auto_scroll boolean not null
);

create table audit_log (
  id bigint generated always as identity,
  at timestamptz not null,
  actor_type text not null check (actor_type in ('user', 'link', 'command', 'anonymous')),
  actor_id text,
  ip_address text,
  action text not null,
  target_type text,
  target_id text,
  target_label text,
  detail jsonb,
  primary key (at, id)
);
-- Every index ends in the paging order, so a page costs the same at any table size.
create index audit_log_by_actor on audit_log (actor_id, at, id);
create index audit_log_by_action on audit_log (action, at, id);
create index audit_log_by_actor_and_action on audit_log (actor_id, action, at, id);

-- Repeats actor_id and action, so that combined filters are answered from this index alone.
create table audit_keywords (
  keyword text collate "C" not null,
  at timestamptz not null,
  entry_id bigint not null,
  actor_id text,
  action text,
  primary key (keyword, at, entry_id) include (actor_id, action)
);

create function refuse_audit_change() returns trigger language plpgsql as $$
begin
  raise exception '% on % is refused: the audit log is append-only', tg_op, tg_table_name;
end
$$;
create trigger append_only before update or delete or truncate on audit_log
  for each statement execute function refuse_audit_change();
create trigger append_only before update or delete or truncate on audit_keywords
  for each statement execute function refuse_audit_change();
`;
