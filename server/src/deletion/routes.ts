export function deletionRoutes(): void {}
