import { DISCLAIMER } from '@companion/core/disclaimer';
import { useLingui } from '@lingui/react/macro';

import { useServices } from '@/device/services';
import { Banner } from '@/ui/banner';

export function Disclaimer() {
  const { t } = useLingui();
  return <Banner title={t`Not medical advice`} text={DISCLAIMER[useServices().locale.language]} />;
}
