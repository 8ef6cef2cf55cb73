import { createNodeDatabase } from '../../dev/node-database';
import { takeTurns } from './sql';

async function databaseOfTaps() {
  const database = createNodeDatabase();
  await database.exec('CREATE TABLE taps (dose TEXT)');
  return database;
}

const saveTap = (sql, dose) => sql.run('INSERT INTO taps VALUES (?)', [dose]);

async function saveThenFail(sql) {
  await saveTap(sql, 'abandoned');
  throw new Error('the plan was malformed');
}

test('a transaction keeps its writes and gives back its result', async () => {
  const database = await databaseOfTaps();

  const result = await database.transaction((sql) => saveTap(sql, 'morning'));

  expect(result).toEqual({ changes: 1 });
  expect(await database.all('SELECT dose FROM taps')).toEqual([{ dose: 'morning' }]);
});

test('a failed transaction keeps nothing', async () => {
  const database = await databaseOfTaps();

  await expect(database.transaction(saveThenFail)).rejects.toThrow('the plan was malformed');

  expect(await database.all('SELECT dose FROM taps')).toEqual([]);
});

test("a write made during someone else's transaction survives its rollback", async () => {
  const database = await databaseOfTaps();

  await Promise.allSettled([database.transaction(saveThenFail), saveTap(database, 'morning')]);

  expect(await database.all('SELECT dose FROM taps')).toEqual([{ dose: 'morning' }]);
});

test('a full disk is reported as itself, though SQLite has already rolled back', async () => {
  const database = await databaseOfTaps();
  await database.exec('PRAGMA max_page_count = 2');

  const saving = database.transaction((sql) => saveTap(sql, 'x'.repeat(100_000)));

  await expect(saving).rejects.toMatchObject({ message: 'database or disk is full' });
});

test('a database that failed to open is tried again by the next caller', async () => {
  const open = jest.fn(databaseOfTaps).mockRejectedValueOnce(new Error('the phone is locked'));
  const database = takeTurns(open);
  await expect(saveTap(database, 'morning')).rejects.toThrow('the phone is locked');

  expect(await saveTap(database, 'morning')).toEqual({ changes: 1 });
});
