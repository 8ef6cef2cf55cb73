import { useLingui } from '@lingui/react/macro';

import { TabScreen } from '@/ui/tab-screen';

export default function Consent() {
  const { t } = useLingui();
  return <TabScreen title={t`Consent`} />;
}
