import type { Medication } from '@companion/core/medications';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import { View } from 'react-native';

import { useRelative } from '@/features/relatives/current-relative';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useFormat } from '@/ui/use-format';

import { scheduleInWords } from './schedule-in-words';
import type { Stage } from './stage';
import { StockPill } from './stock-pill';
import { useDateLines } from './use-date-lines';

interface Props {
  medication: Medication;
  stage: Stage;
  now: Date;
}

export function MedicationRow({ medication, stage, now }: Props) {
  const { i18n } = useLingui();
  const router = useRouter();
  const format = useFormat(useRelative().timeZone);
  const { next, lastTaken, lastDay } = useDateLines(medication, now);
  const dates = [stage === 'asNeeded' ? lastTaken : next, lastDay].filter(Boolean).join('\n');

  return (
    <Row title={medication.name} onPress={() => router.push(`/medication/${medication.id}`)}>
      <Text variant="detail">
        {`${medication.doseText} · ${scheduleInWords(medication, i18n, format)}`}
      </Text>
      {!!dates && (
        <Text variant="detail" tone="quiet">
          {dates}
        </Text>
      )}
      {medication.stockLeft !== null && stage !== 'ended' && (
        <View style={{ marginTop: space.xs }}>
          <StockPill stockLeft={medication.stockLeft} daysLeft={medication.daysLeft} />
        </View>
      )}
    </Row>
  );
}
