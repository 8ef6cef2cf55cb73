import type { Haptics } from '../src/device/haptics';

export function createHaptics() {
  const felt: (keyof Haptics)[] = [];
  return {
    felt,
    tap: () => void felt.push('tap'),
    success: () => void felt.push('success'),
    error: () => void felt.push('error'),
  };
}
