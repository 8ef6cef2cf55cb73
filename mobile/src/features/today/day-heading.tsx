import { addDays } from '@companion/core/calendar';
import type { Dose } from '@companion/core/doses';
import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { isExpected } from '@/features/doses/dose-state';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useFormat } from '@/ui/use-format';

interface Props {
  date: string;
  today: string;
  doses: Dose[];
  onChoose: (date: string) => void;
}

export function DayHeading({ date, today, doses, onChoose }: Props) {
  const { t } = useLingui();
  const format = useFormat();
  const expected = doses.filter(isExpected);
  const total = expected.length;
  const taken = expected.filter(({ status }) => status === 'taken').length;

  return (
    <View style={styles.heading}>
      <View aria-live="polite" style={styles.words}>
        <Text variant="heading">{date === today ? t`Today's doses` : format.day(date, today)}</Text>
        {total > 0 && date <= today && (
          <Text variant="detail" tone="quiet">{t`${taken} of ${total} taken`}</Text>
        )}
      </View>
      <IconButton
        filled
        icon={ChevronLeft}
        label={t`Day before`}
        onPress={() => onChoose(addDays(date, -1))}
      />
      <IconButton
        filled
        icon={ChevronRight}
        label={t`Day after`}
        disabled={date > today}
        onPress={() => onChoose(addDays(date, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: space.xs },
  words: { flex: 1, paddingHorizontal: space.xxs },
});
