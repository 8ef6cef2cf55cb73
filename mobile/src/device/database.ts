import { openDatabaseAsync } from 'expo-sqlite';
import { DATABASE_FOLDER, makeFolderOutOfBackups } from './private-files';
import { takeTurns } from './sql';

export const database = takeTurns(async () => {
  await makeFolderOutOfBackups(DATABASE_FOLDER);
  const sqlite = await openDatabaseAsync('companion.db', {}, DATABASE_FOLDER);
  // Without secure_delete, wiped rows stay readable in the file's free pages.
  await sqlite.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  return {
    exec: (statements) => sqlite.execAsync(statements),
    run: (statement, params = []) => sqlite.runAsync(statement, params),
    all: (query, params = []) => sqlite.getAllAsync(query, params),
  };
});
