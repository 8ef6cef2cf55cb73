import type { Services } from '../services.ts';

export async function noticeSilentPhones(_services: Services): Promise<void> {}
