import { useLingui } from '@lingui/react/macro';

/** Puts whatever was thrown into a sentence for the user, in their language. */
export function useErrorText() {
  const { t, i18n } = useLingui();

  return (error: unknown): string => {
    const isWrittenForUsers =
      error instanceof Error && (error.name === 'ApiError' || error.message in i18n.messages);
    return isWrittenForUsers ? i18n._(error.message) : t`Something went wrong. Try again.`;
  };
}
