/** Expo's modules name the cause of a failure in the error's `code`. */
export function hasCode(error: unknown, codes: string[]) {
  return error instanceof Error && 'code' in error && codes.some((code) => code === error.code);
}
