type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 413 | 429 | 500 | 503;

interface RefusalDetails {
  /** The input that is at fault, so that a form can show the message beside it. */
  field?: string;
  retryAfterSeconds?: number;
}

/** Thrown to answer a request with `{code, message}`. The app translates the message. */
export class Refusal extends Error {
  readonly status: RefusalStatus;
  readonly code: string;
  readonly details: RefusalDetails;

  constructor(status: RefusalStatus, code: string, message: string, details: RefusalDetails = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** The one answer for what is absent and for what is someone else's. */
export function notFound(): Refusal {
  return new Refusal(404, 'not_found', /* i18n */ 'This was not found. It may have been deleted.');
}

/** For a create whose `id` already names something else. */
export function idInUse(): Refusal {
  return new Refusal(409, 'id_in_use', /* i18n */ 'This could not be saved. Start it again.');
}

export function tooManyTries(retryAfterSeconds: number): Refusal {
  const message = /* i18n */ 'Too many tries. Try again later.';
  return new Refusal(429, 'too_many_tries', message, { retryAfterSeconds });
}
