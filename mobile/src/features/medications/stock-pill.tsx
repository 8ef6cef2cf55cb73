import { REFILL_WARNING_DAYS } from '@companion/core/medications';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Package from 'lucide-react-native/icons/package';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Pill } from '@/ui/pill';
import { useFormat } from '@/ui/use-format';

export function StockPill({ stockLeft, daysLeft }: { stockLeft: number; daysLeft: number | null }) {
  const { t } = useLingui();
  const format = useFormat();

  if (stockLeft === 0) return <Pill tone="danger" icon={TriangleAlert} label={t`None left`} />;

  const count = format.number(stockLeft);
  if (daysLeft === null) return <Pill icon={Package} label={t`${count} left`} />;

  const label = t({
    message: plural(daysLeft, {
      0: 'Less than a day left',
      one: 'About # day left',
      other: 'About # days left',
    }),
  });
  if (daysLeft > REFILL_WARNING_DAYS) return <Pill icon={Package} label={label} />;
  return <Pill tone="warning" icon={TriangleAlert} label={label} />;
}
