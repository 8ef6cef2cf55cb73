export function circleRoutes(): void {}
