import { DAY } from '@companion/core/durations';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';

import type { Sql } from '@/device/sql';
import { readValue } from '@/storage/key-values';

import { accountKey, anyRelativeKey, relativesKey } from './query-keys';

export const CACHE_KEY = 'queryCache';
/** Raise it when a release can no longer read the answers that the one before it saved. */
const CACHE_VERSION = '1';
const SAVED_KEYS = [accountKey, relativesKey, anyRelativeKey];
const KEEP_UNUSED_FOR = 30 * DAY;

export async function restoreCache(queryClient: QueryClient, sql: Sql): Promise<void> {
  await sql.run("INSERT OR IGNORE INTO key_values (key, value) VALUES (?, '')", [CACHE_KEY]);
  await persistQueryClientRestore({ ...persistence(queryClient, sql), maxAge: Infinity });
}

/** Gives back the function that stops it. */
export function keepCacheSaved(queryClient: QueryClient, sql: Sql): () => void {
  return persistQueryClientSubscribe({
    ...persistence(queryClient, sql),
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: (query) => isWorthSaving(query, queryClient),
    },
  });
}

function isWorthSaving({ queryKey, state }: Query, queryClient: QueryClient): boolean {
  // Age counts back from the last contact with the server, so nothing expires while offline.
  const lastContact = queryClient.getQueryState(accountKey)?.dataUpdatedAt ?? 0;
  return (
    SAVED_KEYS.some(([first]) => first === queryKey[0]) &&
    state.data !== undefined &&
    state.dataUpdatedAt > lastContact - KEEP_UNUSED_FOR
  );
}

function persistence(queryClient: QueryClient, sql: Sql) {
  // Saves are delayed. Since they only update the row, a late one can't undo a sign-out's wipe.
  const update = async (key: string, value: string) => {
    await sql.run('UPDATE key_values SET value = ? WHERE key = ?', [value, key]);
  };
  const persister = createAsyncStoragePersister({
    key: CACHE_KEY,
    serialize: (client) => JSON.stringify(asLastAnswered(client)),
    storage: {
      getItem: (key) => readValue(sql, key),
      setItem: update,
      removeItem: (key) => update(key, ''),
    },
  });
  return { queryClient, persister, buster: CACHE_VERSION };
}

/** The next launch gets each query's last good answer, due for a refresh, and none of its errors. */
function asLastAnswered(client: PersistedClient): PersistedClient {
  const answered = { status: 'success', error: null, fetchFailureReason: null } as const;
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, ...answered, isInvalidated: true },
  }));
  return { ...client, clientState: { mutations: [], queries } };
}
