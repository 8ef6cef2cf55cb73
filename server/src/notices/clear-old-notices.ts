import type { Services } from '../services.ts';

export async function clearOldNotices(_services: Services): Promise<void> {}
