export function noticeRoutes(): void {}
