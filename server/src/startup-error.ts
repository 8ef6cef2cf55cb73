/** A problem that whoever starts the server can mend, so it is told in one line with no stack. */
export class StartupError extends Error {}

export function exitPlainly(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
