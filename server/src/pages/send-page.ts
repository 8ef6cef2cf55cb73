import { language as languageSchema, type Language } from '@companion/core/fields';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { type Page, renderPage } from './render-page.ts';

export const pageQuery = z.object({ language: languageSchema.optional() });

type PageRequest = Pick<FastifyRequest, 'headers'> & { query: z.output<typeof pageQuery> };

/** Sends a page in the language that its address asks for, or else in the browser's. */
export function sendPage(
  { query, headers }: PageRequest,
  reply: FastifyReply,
  write: (language: Language) => Page,
): FastifyReply {
  const language = query.language ?? browserLanguage(headers['accept-language']);
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'")
    .send(renderPage(write(language), language));
}

/** The first of our languages in the browser's list, which comes in order of preference. */
function browserLanguage(accepted = ''): Language {
  return languageSchema.catch('en').parse(/\b(en|es)\b/.exec(accepted)?.[0]);
}
