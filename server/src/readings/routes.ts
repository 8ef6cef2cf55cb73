export function readingRoutes(): void {}
