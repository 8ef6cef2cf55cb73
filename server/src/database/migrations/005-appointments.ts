import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table appointments (
      id uuid primary key default gen_random_uuid(),
      relative_id uuid not null references health_records on delete cascade,
      title text not null,
      place text,
      start_at timestamptz not null,
      duration_min integer not null,
      notes text
    );
    create index on appointments (relative_id, start_at);
  `.execute(db);
}
