import { hash, randomBytes } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';

import { databaseExists, siblingUrl } from '../dev/databases.ts';
import { DEV_SETTINGS } from '../dev/settings.ts';
import { migrate, reach } from '../src/database/migrate.ts';

const urlOf = (name) => siblingUrl(process.env.DATABASE_URL ?? DEV_SETTINGS.DATABASE_URL, name);

async function asAdmin(work) {
  const pool = await reach(urlOf('postgres'));
  const admin = await pool.connect();
  try {
    return await work(admin);
  } finally {
    admin.release();
    await pool.end();
  }
}

/** Migrated once for each version of the migrations, however many test processes ask for it. */
function prepareTemplate() {
  const files = globSync(`${import.meta.dirname}/../src/database/migrations/*.ts`).sort();
  const version = hash('sha1', files.map((file) => readFileSync(file)).join()).slice(0, 12);
  const name = `companion_template_${version}`;
  return asAdmin(async (admin) => {
    await admin.query('select pg_advisory_lock(hashtext($1))', [name]);
    if (await databaseExists(admin, name)) return name;
    await admin.query(`drop database if exists ${name}_draft`);
    await admin.query(`create database ${name}_draft`);
    await migrate(urlOf(`${name}_draft`));
    await admin.query(`alter database ${name}_draft rename to ${name}`);
    return name;
  });
}

let template;

export async function createTestDatabase() {
  template ??= prepareTemplate();
  return copyOf(await template);
}

export function createEmptyDatabase() {
  return copyOf('template0');
}

export async function copyOf(original) {
  const name = `companion_test_${randomBytes(8).toString('hex')}`;
  await asAdmin((admin) => admin.query(`create database ${name} template ${original}`));
  return {
    url: urlOf(name),
    drop: () => asAdmin((admin) => admin.query(`drop database ${name} with (force)`)),
  };
}
