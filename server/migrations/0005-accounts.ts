import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      display_name text not null,
      is_moderator boolean not null default false,
      units text default 'km' check (units in ('km', 'mi')),
      created_at timestamptz not null
    );

    alter table points add foreign key (created_by) references users on delete set null;
    create index points_created_by on points (created_by) where created_by is not null;

    create table saved_points (
      user_id uuid not null references users on delete cascade,
      point_id uuid not null references points,
      saved_at timestamptz not null,
      primary key (user_id, point_id)
    );

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index sessions_user_id on sessions (user_id);
    create index sessions_expires_at on sessions (expires_at);

    create table sign_in_codes (
      email_hash text primary key,
      code_hash text not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    create table rate_limit_counters (
      subject_hash text not null,
      limit_name text not null,
      request_count integer not null,
      expires_at timestamptz not null,
      primary key (subject_hash, limit_name)
    );

    create table idempotency_keys (
      user_id uuid references users on delete cascade,
      guest_token_hash text,
      key text not null,
      collection text not null,
      resource_id uuid primary key,
      check (num_nonnulls(user_id, guest_token_hash) > 0)
    );
    create index idempotency_keys_user_id on idempotency_keys (user_id, key);
    create index idempotency_keys_guest_token_hash on idempotency_keys (guest_token_hash, key);
  `.execute(database);
}
