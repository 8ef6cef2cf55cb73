import { useLingui } from '@lingui/react/macro';
import Copy from 'lucide-react-native/icons/copy';

import { useServices } from '@/device/services';
import { Button } from '@/ui/button';
import { useToast } from '@/ui/toast';

export function CopyButton({ label, text }: { label: string; text: string }) {
  const { t } = useLingui();
  const { clipboard } = useServices();
  const toast = useToast();

  async function copy() {
    await clipboard.copy(text);
    toast(t`Copied`);
  }

  return <Button variant="secondary" icon={Copy} label={label} onPress={copy} />;
}
