import type { Services } from '../services.ts';

export async function clearOldAccountRows(_services: Services): Promise<void> {}
