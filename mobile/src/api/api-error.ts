interface Failure {
  status: number;
  code: string;
  message: string;
  field?: string;
  retryAfter?: number;
}

/** Its message is an English sentence that is also a catalogue id: show `i18n._(message)`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** 0 when no answer came. */
  readonly status: number;
  readonly code: string;
  /** The input that the server refused, if it named one. */
  readonly field?: string;
  /** In seconds. */
  readonly retryAfter?: number;

  constructor(failure: Failure) {
    super(failure.message);
    this.status = failure.status;
    this.code = failure.code;
    this.field = failure.field;
    this.retryAfter = failure.retryAfter;
  }
}

export function hasCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function unreachable(): ApiError {
  return new ApiError({
    status: 0,
    code: 'unreachable',
    message: /* i18n */ "Can't reach the server. Check your connection and try again.",
  });
}

/** For an answer that is not our server's own, such as a proxy's error page or a Wi-Fi sign-in. */
export function unexpectedAnswer(status: number): ApiError {
  return new ApiError({
    status,
    code: 'unexpected_answer',
    message: /* i18n */ "The server didn't answer as expected. Try again in a moment.",
  });
}
