import { sql, type Kysely } from 'kysely';

// created_at has millisecond precision because page cursors carry it through a JavaScript Date.
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table submissions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      type text not null check (type in ('newPoint', 'business')),
      draft jsonb not null,
      contact text,
      message text,
      status text not null default 'pending'
        check (status in ('pending', 'approved', 'rejected', 'merged')),
      reject_reason text,
      result_point_id uuid references points,
      version integer not null default 1,
      created_at timestamptz(3) not null,
      decided_at timestamptz
    );
    create index submissions_user_id on submissions (user_id, status);
    create index submissions_queue on submissions (created_at, id) where status = 'pending';

    create table reports (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      point_id uuid not null references points,
      reason text not null
        check (reason in ('closed', 'wrongLocation', 'wrongInfo', 'duplicate', 'other')),
      comment text not null,
      status text not null default 'open' check (status in ('open', 'resolved', 'dismissed')),
      dismiss_reason text,
      version integer not null default 1,
      created_at timestamptz(3) not null,
      decided_at timestamptz
    );
    create index reports_user_id on reports (user_id);
    create index reports_queue on reports (created_at, id) where status = 'open';
  `.execute(database);
}
