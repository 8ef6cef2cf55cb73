import { useRouter } from 'expo-router';

export function useLeave(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/medications'));
}
