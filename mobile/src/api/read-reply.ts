import { z } from 'zod';

import { ApiError, unexpectedAnswer } from './api-error';
import type { Reply } from './send';

const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});

/** Gives the answer in the schema's shape, or throws the server's refusal. */
export function readReply<Answer>(reply: Reply, schema: z.ZodType<Answer>): Answer {
  if (reply.status < 300) return parse(reply, schema);
  throw new ApiError({
    ...parse(reply, refusalSchema),
    status: reply.status,
    retryAfter: Number(reply.headers.get('Retry-After')) || undefined,
  });
}

function parse<Answer>({ status, text }: Reply, schema: z.ZodType<Answer>): Answer {
  try {
    return schema.parse(text === '' ? undefined : JSON.parse(text));
  } catch {
    // The parser's own error quotes the text, which may be health data.
    throw unexpectedAnswer(status);
  }
}
