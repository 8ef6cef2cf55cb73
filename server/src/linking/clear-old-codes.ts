import type { Services } from '../services.ts';

export async function clearOldCodes(_services: Services): Promise<void> {}
