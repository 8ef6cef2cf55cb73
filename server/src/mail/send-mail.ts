import type { Services } from '../services.ts';

export async function sendMail(_services: Services): Promise<void> {}
