import { createNodeDatabase } from '../../dev/node-database';
import { readValue, writeValue } from './key-values';
import { migrate } from './migrations';

const FIRST = "CREATE TABLE taps (id TEXT); INSERT INTO taps VALUES ('kept')";
const SECOND = "ALTER TABLE taps ADD COLUMN state TEXT DEFAULT 'queued'";

test('migrating again keeps what is stored', async () => {
  const database = createNodeDatabase();
  await migrate(database);
  await writeValue(database, 'colour', 'green');

  await migrate(database);

  expect(await readValue(database, 'colour')).toBe('green');
});

test('an update runs only the migrations that are new', async () => {
  const database = createNodeDatabase();
  await migrate(database, [FIRST]);

  await migrate(database, [FIRST, SECOND]);

  expect(await database.all('SELECT * FROM taps')).toEqual([{ id: 'kept', state: 'queued' }]);
});

test('a migration that fails halfway changes nothing', async () => {
  const database = createNodeDatabase();
  await migrate(database, [FIRST]);

  await expect(migrate(database, [FIRST, `${SECOND}; NONSENSE`])).rejects.toMatchObject({
    message: 'near "NONSENSE": syntax error',
  });

  expect(await database.all('SELECT * FROM taps')).toEqual([{ id: 'kept' }]);
  expect(await database.all('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
});

test('an older release leaves a newer database as it is', async () => {
  const database = createNodeDatabase();
  await migrate(database, [FIRST, SECOND]);

  await migrate(database, [FIRST]);

  expect(await database.all('PRAGMA user_version')).toEqual([{ user_version: 2 }]);
});
