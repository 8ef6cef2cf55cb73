import { useLingui } from '@lingui/react/macro';

import { HealthGate } from '@/features/navigation/health-gate';
import { RelativeSwitch } from '@/features/relatives/relative-switch';
import { TabScreen } from '@/ui/tab-screen';

export default function Appointments() {
  const { t } = useLingui();
  return (
    <HealthGate title={t`Appointments`}>
      <TabScreen title={t`Appointments`} trailing={<RelativeSwitch />} />
    </HealthGate>
  );
}
