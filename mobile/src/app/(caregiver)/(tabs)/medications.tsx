import { useLingui } from '@lingui/react/macro';

import { HealthGate } from '@/features/navigation/health-gate';
import { RelativeSwitch } from '@/features/relatives/relative-switch';
import { TabScreen } from '@/ui/tab-screen';

export default function Medications() {
  const { t } = useLingui();
  return (
    <HealthGate title={t`Medications`}>
      <TabScreen title={t`Medications`} trailing={<RelativeSwitch />} />
    </HealthGate>
  );
}
