export function summaryRoutes(): void {}
