import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import { ApiError } from '@/api/api-error';

/** Puts whatever was thrown into a sentence for the user, in their language. */
export function useErrorText() {
  const { t, i18n } = useLingui();

  return (error: unknown): string => {
    if (error instanceof ApiError && error.code === 'too_many_tries' && error.retryAfter) {
      return i18n._(waitMessage(error.retryAfter));
    }
    const isWrittenForUsers =
      error instanceof Error && (error.name === 'ApiError' || error.message in i18n.messages);
    return isWrittenForUsers ? i18n._(error.message) : t`Something went wrong. Try again.`;
  };
}

function waitMessage(seconds: number): MessageDescriptor {
  const minutes = Math.ceil(seconds / 60);
  const hours = Math.ceil(minutes / 60);
  if (hours > 1) return msg`Too many tries. Try again in ${hours} hours.`;
  return msg`Too many tries. Try again in ${plural(minutes, { one: '# minute', other: '# minutes' })}.`;
}
