export function doseRoutes(): void {}
