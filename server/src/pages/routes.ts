export function pageRoutes(): void {}
