import type { Database } from '@/device/sql';

/** Once released, a migration never changes: add another. `user_version` counts those applied. */
const MIGRATIONS = [
  `
  CREATE TABLE key_values (
    key TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  );
  CREATE TABLE plan (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    body TEXT NOT NULL
  );
  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    body TEXT NOT NULL,
    state TEXT NOT NULL,
    created_at TEXT NOT NULL
  );
  CREATE TABLE card_photos (
    caregiver_id TEXT NOT NULL,
    relative_id TEXT NOT NULL,
    file_name TEXT NOT NULL,
    taken_at TEXT NOT NULL,
    PRIMARY KEY (caregiver_id, relative_id)
  );
  CREATE TABLE calendar_events (
    appointment_id TEXT PRIMARY KEY NOT NULL,
    relative_id TEXT NOT NULL,
    event_id TEXT NOT NULL,
    synced TEXT NOT NULL
  );
  CREATE TABLE known_records (
    relative_id TEXT PRIMARY KEY NOT NULL,
    caregiver_id TEXT NOT NULL,
    opened_at TEXT
  );
  `,
];

export async function migrate(database: Database, migrations = MIGRATIONS): Promise<void> {
  await database.transaction(async (sql) => {
    const [row] = await sql.all<{ user_version: number }>('PRAGMA user_version');
    const missing = migrations.slice(row?.user_version);
    if (missing.length === 0) return;
    for (const migration of missing) await sql.exec(migration);
    await sql.exec(`PRAGMA user_version = ${migrations.length}`);
  });
}
