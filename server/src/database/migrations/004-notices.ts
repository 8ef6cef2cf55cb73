import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table notices (
      id bigint primary key generated always as identity,
      type text not null,
      relative_id uuid not null,
      caregiver_id uuid,
      device_id uuid references devices on delete cascade,
      dose_id uuid references doses on delete cascade,
      medication_id uuid references medications on delete cascade,
      self_caused boolean not null default false,
      created_at timestamptz not null,
      acknowledged_at timestamptz,
      push_due_at timestamptz,
      push_attempts integer not null default 0,
      foreign key (relative_id, caregiver_id) references circle_members on delete cascade
    );
    create unique index one_notice_a_dose_and_recipient
      on notices (dose_id, type, coalesce(caregiver_id, device_id));
    create index on notices (caregiver_id) where caregiver_id is not null;
    create index on notices (device_id) where device_id is not null;
    create index on notices (medication_id) where medication_id is not null;
    create index on notices (push_due_at) where push_due_at is not null;
  `.execute(db);
}
