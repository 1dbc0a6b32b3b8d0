import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table imports (id uuid primary key default gen_random_uuid());

    create table regions (
      name text primary key,
      import_id uuid not null references imports,
      checksum text not null,
      data_date timestamptz not null,
      imported_at timestamptz not null default now(),
      coverage geometry(Geometry, 4326) not null
    );

    create table region_cells (
      region_name text references regions on delete cascade,
      x integer,
      y integer,
      road_node_count integer not null,
      primary key (region_name, x, y)
    );

    create table routing_graphs (
      version uuid primary key references imports,
      sequence_number integer generated always as identity,
      leased_until timestamptz not null default '-infinity'
    );

    create table lane_segments (
      id text primary key,
      kind text not null check (kind in ('path', 'lane', 'signedRoute')),
      name text,
      geometry geometry(LineString, 4326) not null
    );
    create index on lane_segments using gist (geometry);

    create table lane_chains (
      id text primary key,
      kind text not null,
      length_m real not null,
      geometry geometry(LineString, 4326) not null
    );
    create index on lane_chains using gist (geometry);
    create index on lane_chains (length_m);
  `.execute(database);
}
