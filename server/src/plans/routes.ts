export function planRoutes(): void {}
