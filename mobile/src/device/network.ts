import type { Subscribe } from './subscription';

export interface Network {
  isOnline: () => Promise<boolean>;
  onChange: Subscribe<boolean>;
}
