export function phoneWatchRoutes(): void {}
