import type { Services } from '../services.ts';

export async function runMinute(_services: Services): Promise<void> {}
