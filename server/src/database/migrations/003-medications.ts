import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table medications (
      id uuid primary key default gen_random_uuid(),
      relative_id uuid not null references health_records on delete cascade,
      name text not null,
      label_ref text,
      dose_text text not null,
      notes text,
      times text[] not null,
      weekdays integer[] not null,
      every_n_days integer,
      as_needed boolean not null,
      start_date date not null,
      end_date date,
      time_zone text not null,
      missed_after_min integer not null,
      paused boolean not null,
      generate_from timestamptz,
      withdrawn_from timestamptz,
      continues_id uuid,
      units_per_dose numeric not null,
      stock_count numeric,
      stock_counted_at timestamptz not null,
      refill_check_at timestamptz,
      refill_noticed boolean not null default false,
      version integer not null default 1,
      plan_version integer not null,
      created_at timestamptz not null,
      deleted_at timestamptz
    );
    create index on medications (relative_id);
    create index on medications (generate_from) where generate_from is not null;
    create index on medications (refill_check_at) where refill_check_at is not null;

    create table medication_changes (
      id bigint primary key generated always as identity,
      medication_id uuid not null references medications on delete cascade,
      changed_at timestamptz not null,
      kind text not null,
      before jsonb,
      after jsonb not null
    );
    create index on medication_changes (medication_id, changed_at);

    create table holds (
      id bigint primary key generated always as identity,
      relative_id uuid not null references health_records on delete cascade,
      started_at timestamptz not null,
      ended_at timestamptz
    );
    create index on holds (relative_id);
    create unique index one_open_hold on holds (relative_id) where ended_at is null;

    create table doses (
      id uuid primary key,
      medication_id uuid not null references medications on delete cascade,
      relative_id uuid not null,
      local_date date not null,
      local_time text not null,
      scheduled_at timestamptz not null,
      deadline_at timestamptz not null,
      name text not null,
      dose_text text not null,
      missed_after_min integer not null,
      units numeric not null,
      as_needed boolean not null default false,
      status text not null default 'pending',
      confirmed_at timestamptz,
      source text,
      marked_by uuid references caregivers on delete set null,
      skip_reason text,
      tapped_at timestamptz,
      off_phone boolean not null default false,
      due_noticed boolean not null default false
    );
    create index on doses (relative_id, local_date);
    create index on doses (medication_id, scheduled_at);
    create index on doses (marked_by) where marked_by is not null;
    create index on doses (deadline_at) where status = 'pending';
    create index on doses (scheduled_at) where status = 'pending' and not due_noticed;

    -- Apart from the dose, whose row an edit or a pause may replace.
    create table undone_taps (
      medication_id uuid not null references medications on delete cascade,
      dose_id uuid not null,
      tapped_at timestamptz not null,
      primary key (medication_id, dose_id, tapped_at)
    );

    create table job_runs (
      name text primary key,
      finished_at timestamptz not null
    );
  `.execute(db);
}
