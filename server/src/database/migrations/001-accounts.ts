import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table caregivers (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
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

    create table consents (
      caregiver_id uuid primary key references caregivers on delete cascade,
      health_data_granted boolean not null,
      granted_at timestamptz,
      withdrawn_at timestamptz,
      text_version integer not null
    );
  `.execute(db);
}
