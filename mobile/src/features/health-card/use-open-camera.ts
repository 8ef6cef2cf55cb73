import { useMutation, useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { useServices } from '@/device/services';

/** `isRefused` clears by itself when the user comes back from allowing the camera in Settings. */
export function useOpenCamera() {
  const router = useRouter();
  const { camera } = useServices();
  const permission = useQuery({ queryKey: ['cameraPermission'], queryFn: camera.permission });
  const asking = useMutation({
    mutationFn: camera.requestPermission,
    onSuccess: async (answer) => {
      await permission.refetch();
      if (answer === 'granted') router.navigate('/health-card/camera');
    },
  });

  return {
    open: () => asking.mutate(),
    isRefused: asking.isSuccess && permission.data !== 'granted',
    error: asking.error,
  };
}
