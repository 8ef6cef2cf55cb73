type Problem = { message: string; hasField: boolean };

/** Flattens react-hook-form's errors, which nest as the values do. */
export function problemsIn(errors: unknown): Problem[] {
  if (typeof errors !== 'object' || errors === null) return [];
  if ('message' in errors && typeof errors.message === 'string') {
    return [{ message: errors.message, hasField: 'ref' in errors && Boolean(errors.ref) }];
  }
  return Object.values(errors).flatMap(problemsIn);
}
