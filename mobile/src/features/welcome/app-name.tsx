import { Wrap } from '@/ui/layout';
import { Logo } from '@/ui/logo';
import { Text } from '@/ui/text';

export function AppName() {
  return (
    <Wrap center>
      <Logo size={32} />
      <Text variant="strong" tone="brand" center>
        Elderly Care Companion
      </Text>
    </Wrap>
  );
}
