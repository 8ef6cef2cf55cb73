import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table readings (
      id uuid primary key default gen_random_uuid(),
      relative_id uuid not null references health_records on delete cascade,
      type text not null,
      glucose_mg_dl integer,
      systolic integer,
      diastolic integer,
      pulse integer,
      context text,
      taken_at timestamptz not null,
      entered_by text not null,
      entered_by_id uuid references caregivers on delete set null
    );
    create index on readings (relative_id, type, taken_at);
    create index on readings (entered_by_id) where entered_by_id is not null;

    -- A phone that never got its answer sends a reading again, maybe after a caregiver deleted it.
    create table deleted_readings (
      id uuid primary key,
      relative_id uuid not null references health_records on delete cascade
    );
    create index on deleted_readings (relative_id);

    create table reading_prompts (
      relative_id uuid not null references health_records on delete cascade,
      type text not null,
      local_time text not null,
      primary key (relative_id, type, local_time)
    );
  `.execute(db);
}
