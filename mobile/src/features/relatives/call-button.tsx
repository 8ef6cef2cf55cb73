import { dialableNumber } from '@companion/core/fields';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';

import { useServices } from '@/device/services';
import { Button } from '@/ui/button';
import { useToast } from '@/ui/toast';

import { useRelative } from './current-relative';

/** Rings the relative or, while there is no number to ring, leads to where it is added. */
export function CallButton({ variant }: { variant?: 'primary' | 'secondary' }) {
  const { t } = useLingui();
  const { links } = useServices();
  const router = useRouter();
  const toast = useToast();
  const { displayName: name, phone } = useRelative();

  async function call(number: string) {
    const opened = await links.open(`tel:${dialableNumber(number)}`);
    if (!opened) toast(t`This device can't make calls. The number is ${number}.`, 'danger');
  }

  if (!phone) {
    const addNumber = () => router.push('/relative/edit');
    return <Button variant="secondary" icon={Phone} label={t`Add number`} onPress={addNumber} />;
  }
  return (
    <Button variant={variant} icon={Phone} label={t`Call ${name}`} onPress={() => call(phone)} />
  );
}
