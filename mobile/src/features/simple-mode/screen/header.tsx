import { weekdayOf } from '@companion/core/calendar';
import { SECOND } from '@companion/core/durations';
import type { Plan } from '@companion/core/plans';
import { useLingui } from '@lingui/react/macro';
import { Pressable, StyleSheet } from 'react-native';

import { space, useTheme } from '@/ui/theme';
import { useFormat } from '@/ui/use-format';

import { wallClockOf } from '../plan/outlook';
import { SimpleText } from './simple-text';

const HOLD_TO_UNLINK = 5 * SECOND;
/** It grows little with the phone's text size, to leave the room to the medicine. */
const MOST_GROWTH = 1.15;

interface Props {
  plan: Plan | null;
  now: string;
  onHeld: () => void;
}

export function Header({ plan, now, onHeld }: Props) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const format = useFormat();
  const wall = plan && wallClockOf(plan, now);

  return (
    <Pressable
      accessible={false}
      delayLongPress={HOLD_TO_UNLINK}
      onLongPress={onHeld}
      style={[styles.header, { borderColor: colors.line }]}
    >
      <SimpleText role="heading" variant="strong" maxFontSizeMultiplier={MOST_GROWTH}>
        {plan?.displayName ?? t`Hello`}
      </SimpleText>
      {wall && (
        <SimpleText maxFontSizeMultiplier={MOST_GROWTH}>
          {`${format.weekday(weekdayOf(wall.date))} ${format.time(wall.time)}`}
        </SimpleText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.md, borderBottomWidth: 2 },
});
