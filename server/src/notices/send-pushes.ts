import type { Services } from '../services.ts';

export async function sendPushes(_services: Services): Promise<void> {}
