import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table caregivers (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      email_confirmed boolean not null default false,
      password_hash text not null,
      display_name text not null,
      phone text,
      language text not null,
      created_at timestamptz not null
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      token_hash bytea not null unique,
      caregiver_id uuid not null references caregivers on delete cascade,
      last_used_at timestamptz not null
    );
    create index on sessions (caregiver_id);
    create index on sessions (last_used_at);

    create table authenticators (
      caregiver_id uuid primary key references caregivers on delete cascade,
      encrypted_secret bytea not null,
      confirmed boolean not null default false,
      last_used_step integer not null default 0
    );

    create table recovery_codes (
      caregiver_id uuid not null references authenticators on delete cascade,
      code_hash bytea not null,
      primary key (caregiver_id, code_hash)
    );

    create table challenges (
      token_hash bytea primary key,
      caregiver_id uuid not null references authenticators on delete cascade,
      new_password_hash text,
      expires_at timestamptz not null
    );
    create index on challenges (caregiver_id);

    create table mailed_codes (
      id bigint primary key generated always as identity,
      caregiver_id uuid not null references caregivers on delete cascade,
      purpose text not null,
      email text not null,
      requested_at timestamptz not null,
      send_at timestamptz,
      code_hash bytea,
      expires_at timestamptz
    );
    create index on mailed_codes (caregiver_id);
    create index on mailed_codes (send_at) where send_at is not null;

    create table try_counters (
      key bytea primary key,
      tries_left integer not null,
      resets_at timestamptz not null
    );

    create table consents (
      caregiver_id uuid primary key references caregivers on delete cascade,
      health_data_granted boolean not null,
      granted_at timestamptz,
      withdrawn_at timestamptz,
      text_version integer not null
    );
  `.execute(db);
}
