export function medicationRoutes(): void {}
