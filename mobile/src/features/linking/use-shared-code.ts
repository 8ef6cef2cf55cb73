import { oneTimeCode } from '@companion/core/link-codes';
import { useLocalSearchParams } from 'expo-router';

/** The code in the link that opened this screen. Empty if there is none, or it is malformed. */
export function useSharedCode(): string {
  return oneTimeCode.safeParse(useLocalSearchParams().code).data ?? '';
}
