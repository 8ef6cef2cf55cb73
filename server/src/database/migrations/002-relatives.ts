import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table relatives (
      id uuid primary key default gen_random_uuid(),
      caregiver_id uuid not null references caregivers on delete cascade,
      display_name text not null,
      time_zone text not null,
      phone text,
      glucose_unit text not null,
      speaks_doses boolean not null,
      plan_version integer not null default 1,
      plan_changed_at timestamptz,
      created_at timestamptz not null
    );
    create index on relatives (caregiver_id);

    create table circle_members (
      relative_id uuid not null references relatives on delete cascade,
      caregiver_id uuid not null references caregivers on delete cascade,
      mutes_taken boolean not null default false,
      joined_at timestamptz not null,
      primary key (relative_id, caregiver_id)
    );
    create index on circle_members (caregiver_id);

    -- A row exists only while the owner consents, and all health data hangs from it. Deleting it
    -- deletes that data, and makes any write that races with the deletion fail.
    create table health_records (
      relative_id uuid primary key references relatives on delete cascade,
      opened_at timestamptz not null
    );

    create table devices (
      id uuid primary key default gen_random_uuid(),
      relative_id uuid not null references relatives on delete cascade,
      token_hash bytea not null unique,
      linked_at timestamptz not null,
      linked_by uuid references caregivers on delete set null,
      revoked_at timestamptz,
      wake_due_at timestamptz
    );
    create index on devices (relative_id);
    create unique index one_phone_a_relative on devices (relative_id) where revoked_at is null;
    create index on devices (linked_by);
    create index on devices (revoked_at) where revoked_at is not null;
    create index on devices (wake_due_at) where wake_due_at is not null;

    -- A code goes with its issuer's place in the circle, and with the phone or record that it is for.
    create table one_time_codes (
      code_hash bytea primary key,
      kind text not null,
      relative_id uuid not null,
      issued_by uuid not null,
      device_id uuid references devices on delete cascade,
      health_record_id uuid references health_records on delete cascade,
      expires_at timestamptz not null,
      used_at timestamptz,
      foreign key (relative_id, issued_by) references circle_members on delete cascade
    );
    create index on one_time_codes (relative_id);
    create index on one_time_codes (device_id) where device_id is not null;
    create index on one_time_codes (health_record_id) where health_record_id is not null;
  `.execute(db);
}
