export function appointmentRoutes(): void {}
