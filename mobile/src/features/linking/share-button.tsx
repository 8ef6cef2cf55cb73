import { useMutation } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';

import { useServices } from '@/device/services';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';

export function ShareButton({ label, message }: { label: string; message: string }) {
  const { sharing } = useServices();
  const share = useMutation({ mutationFn: () => sharing.shareText(message) });

  return (
    <>
      <ErrorBanner error={share.error} />
      <Button icon={Share2} label={label} onPress={() => share.mutate()} />
    </>
  );
}
