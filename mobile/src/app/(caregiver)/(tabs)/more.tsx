import { useLingui } from '@lingui/react/macro';

import { TabScreen } from '@/ui/tab-screen';

export default function More() {
  const { t } = useLingui();
  return <TabScreen title={t`More`} />;
}
