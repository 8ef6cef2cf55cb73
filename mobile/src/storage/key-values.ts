import type { Sql } from '@/device/sql';

export const INSTALL_ID_KEY = 'installId';
/** Set from when a relative's phone is wiped until someone links or signs in again. */
export const WAS_LINKED_KEY = 'wasLinked';

export async function readValue(sql: Sql, key: string): Promise<string | null> {
  const [row] = await sql.all<{ value: string }>('SELECT value FROM key_values WHERE key = ?', [
    key,
  ]);
  return row?.value ?? null;
}

export async function writeValue(sql: Sql, key: string, value: string): Promise<void> {
  await sql.run('INSERT OR REPLACE INTO key_values (key, value) VALUES (?, ?)', [key, value]);
}

/** Every value but the install's id belongs to whoever was signed in or linked. */
export async function forgetSessionValues(sql: Sql): Promise<void> {
  await sql.run('DELETE FROM key_values WHERE key <> ?', [INSTALL_ID_KEY]);
}
