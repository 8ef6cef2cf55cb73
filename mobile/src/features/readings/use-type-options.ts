import { readingType } from '@companion/core/readings';
import { useLingui } from '@lingui/react/macro';

import { TYPE_NAMES } from './reading-names';

export function useTypeOptions() {
  const { t } = useLingui();
  return readingType.options.map((value) => ({ value, label: t(TYPE_NAMES[value]) }));
}
