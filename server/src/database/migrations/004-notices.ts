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
    create index on notices (relative_id, push_due_at);
    create index on notices (caregiver_id, created_at)
      where caregiver_id is not null and acknowledged_at is null;
    create index on notices (device_id) where device_id is not null;
    create index on notices (medication_id) where medication_id is not null;
    create index on notices (push_due_at) where push_due_at is not null and type = 'dose_missed';
    create index on notices (push_due_at) where push_due_at is not null and type <> 'dose_missed';

    create table notice_formats (
      caregiver_id uuid primary key references caregivers on delete cascade,
      time_zone text,
      twelve_hour_clock boolean not null
    );

    create table push_tokens (
      token text primary key,
      caregiver_id uuid references caregivers on delete cascade,
      session_id uuid references sessions on delete set null,
      device_id uuid references devices on delete cascade,
      registered_at timestamptz not null,
      check (num_nonnulls(caregiver_id, device_id) = 1)
    );
    create index on push_tokens (caregiver_id);
    create index on push_tokens (session_id);
    create index on push_tokens (device_id);

    create table push_tickets (
      id text primary key,
      token text not null references push_tokens on delete cascade,
      sent_at timestamptz not null
    );
    create index on push_tickets (token);
    create index on push_tickets (sent_at);

    create table phone_reports (
      device_id uuid primary key references devices on delete cascade,
      plan_version integer not null,
      reminders_allowed boolean not null,
      exact_alarms_allowed boolean not null,
      reminders_until timestamptz,
      clock_is_off boolean not null,
      utc_offset_min integer not null,
      language text not null
    );

    alter table devices
      add heard_at timestamptz,
      add silence_noticed boolean not null default false,
      add wake_attempts integer not null default 0;
    create index on devices (coalesce(heard_at, linked_at))
      where revoked_at is null and not silence_noticed;
  `.execute(db);
}
