import { sql, type Kysely } from 'kysely';

// last_message_at has millisecond precision because page cursors carry it through a JavaScript Date.
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table threads (
      id uuid primary key default gen_random_uuid(),
      user_id uuid references users on delete cascade,
      guest_token_hash text,
      subject text not null,
      status text not null default 'open' check (status in ('open', 'answered')),
      last_message_at timestamptz(3) not null,
      check (num_nonnulls(user_id, guest_token_hash) = 1)
    );
    create index threads_user_id on threads (user_id);
    create index threads_guest_token_hash on threads (guest_token_hash);
    create index threads_inbox on threads (status, last_message_at, id);

    create table thread_messages (
      id uuid primary key default gen_random_uuid(),
      thread_id uuid not null references threads on delete cascade,
      sequence_number bigint generated always as identity,
      author text not null check (author in ('user', 'team')),
      text text not null,
      created_at timestamptz not null
    );
    create index thread_messages_thread_id on thread_messages (thread_id, sequence_number);
  `.execute(database);
}
