import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailable, isMissingParent } from './database/failures.ts';
import { notFound, Refusal } from './refusal.ts';

/** Answers every failure in the one shape: `{code, message}`. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, details } = refusalFor(error);
  if (status >= 500) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  }
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  reply.status(status).send({ code, message, field: details.field });
}

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;

  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return new Refusal(400, 'invalid_input', [field, issue.message].join(': '), { field });
  }
  if (error.statusCode === 413) {
    return new Refusal(413, 'too_large', /* i18n */ 'This is too large to send.');
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(400, 'malformed_request', error.message);
  }
  // The write lost a race with the deletion of what it belongs to.
  if (isMissingParent(error)) return notFound();
  if (isDatabaseUnavailable(error)) {
    const message = /* i18n */ 'The server is busy. Try again in a moment.';
    return new Refusal(503, 'unavailable', message, { retryAfterSeconds: 1 });
  }
  return new Refusal(500, 'server_error', /* i18n */ 'Something went wrong on the server.');
}
