export function exportRoutes(): void {}
