export function createCrashReports() {
  const errors: unknown[] = [];
  const screens: string[] = [];
  return {
    errors,
    screens,
    reportError: (error: unknown) => void errors.push(error),
    screenShown: (routePattern: string) => void screens.push(routePattern),
  };
}
