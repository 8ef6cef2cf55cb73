import type { Services } from '../services.ts';

export async function checkReceipts(_services: Services): Promise<void> {}
