import { z } from 'zod';

import { ApiError } from './api-error';
import { readReply } from './read-reply';
import { send, type Reply, type Transport } from './send';

/** The schema for a call whose answer doesn't matter. */
export const noAnswer = z.unknown();

interface ApiSettings extends Transport {
  token?: string;
  /** Called when the server says that the token is no longer good. */
  onTokenRefused?: () => void;
}

type Query = Record<string, string | number | undefined>;

interface WriteOptions {
  /** Whether it does no harm if it arrives twice. True of a PUT, a DELETE and a POST with an `id`. */
  repeatable?: boolean;
}

export type Api = ReturnType<typeof createApi>;

export function createApi({ token, onTokenRefused, ...transport }: ApiSettings) {
  function request(method: string, path: string, body?: object, options?: WriteOptions) {
    const headers = {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body && { 'Content-Type': 'application/json' }),
    };
    const repeatable = options?.repeatable ?? (method !== 'POST' || bringsOwnId(body));
    return send(transport, path, { method, headers, body: JSON.stringify(body) }, repeatable);
  }

  function read<Answer>(reply: Reply, schema: z.ZodType<Answer>): Answer {
    try {
      return readReply(reply, schema);
    } catch (error) {
      if (isTokenRefusal(error)) onTokenRefused?.();
      throw error;
    }
  }

  function writeWith(method: 'POST' | 'PUT') {
    return async <Answer>(
      path: string,
      schema: z.ZodType<Answer>,
      body: object = {},
      options?: WriteOptions,
    ) => read(await request(method, path, body, options), schema);
  }

  return {
    get: async <Answer>(path: string, schema: z.ZodType<Answer>, query: Query = {}) =>
      read(await request('GET', withQuery(path, query)), schema),
    post: writeWith('POST'),
    put: writeWith('PUT'),
    delete: async (path: string, body?: object, options?: WriteOptions): Promise<void> => {
      const reply = await request('DELETE', path, body, options);
      const goneByEarlierTry = reply.wasRepeated && reply.status === 404;
      if (!goneByEarlierTry) read(reply, noAnswer);
    },
  };
}

function bringsOwnId(body: object = {}): boolean {
  return 'id' in body && typeof body.id === 'string';
}

function isTokenRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401 && error.code !== 'unexpected_answer';
}

function withQuery(path: string, query: Query): string {
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  const search = new URLSearchParams(given.map(([name, value]) => [name, String(value)]));
  return given.length === 0 ? path : `${path}?${search.toString()}`;
}
