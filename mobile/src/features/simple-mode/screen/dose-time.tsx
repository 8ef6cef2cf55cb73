import { useLingui } from '@lingui/react/macro';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { StyleSheet } from 'react-native';

import { Icon } from '@/ui/icon';
import { Wrap } from '@/ui/layout';
import { radius, space, useTheme } from '@/ui/theme';
import { useFormat } from '@/ui/use-format';

import type { Offer } from '../plan/dose-on-offer';
import { SimpleText } from './simple-text';

const PARTS_OF_THE_DAY = [
  { from: '05:00', icon: Sunrise },
  { from: '12:00', icon: Sun },
  { from: '18:00', icon: Sunset },
  { from: '21:00', icon: Moon },
];

export function DoseTime({ offer: { dose, position, count } }: { offer: Offer }) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const time = useFormat().time(dose.localTime);
  const icon = PARTS_OF_THE_DAY.findLast(({ from }) => from <= dose.localTime)?.icon ?? Moon;

  return (
    <Wrap center style={[styles.pill, { backgroundColor: colors.brandSoft }]}>
      <Icon icon={icon} tone="brand" size={30} />
      <SimpleText variant="strong" tone="brand" maxFontSizeMultiplier={1}>
        {count > 1 ? t`${time} · ${position} of ${count}` : time}
      </SimpleText>
    </Wrap>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginBottom: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
  },
});
