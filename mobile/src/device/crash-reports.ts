export interface CrashReports {
  reportError: (error: unknown) => void;
  /** Takes the route's pattern, such as `/medications/[id]`, never the address with its values. */
  screenShown: (routePattern: string, milliseconds: number) => void;
}
