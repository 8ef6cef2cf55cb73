import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';

import { useRelative } from '@/features/relatives/current-relative';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';

export function NoMedications() {
  const { t } = useLingui();
  const router = useRouter();
  const name = useRelative().displayName;

  return (
    <EmptyState
      icon={Pill}
      title={t`No medications yet`}
      text={t`${name}'s phone will ring for each dose, and you'll see when it is taken.`}
    >
      <Button
        icon={Plus}
        label={t`Add a first medication`}
        onPress={() => router.push('/medication/new')}
      />
    </EmptyState>
  );
}
