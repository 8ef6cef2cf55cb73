import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { ReadingChart } from '@/features/readings/chart/reading-chart';
import { Card } from '@/ui/card';
import { Wrap } from '@/ui/layout';
import { Row } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

import { Nothing } from './list-sections';
import { STATISTIC_NAMES, type ReadingsPart } from './words/readings';
import { WHEN_EMPTY } from './words/wording';

export function ReadingsSection({ title, unit, chart, rows }: ReadingsPart) {
  const { t } = useLingui();

  if (!chart) {
    return (
      <Section title={title}>
        <Nothing text={WHEN_EMPTY.readings} />
      </Section>
    );
  }
  return (
    <Section title={title} detail={unit}>
      <Card>
        <ReadingChart chart={chart} summary={t`Chart: ${title}. Its figures follow.`} />
      </Card>
      <RowGroup>
        {rows.map((row) => (
          <Figures key={row.name} {...row} />
        ))}
      </RowGroup>
    </Section>
  );
}

function Figures(row: ReadingsPart['rows'][number]) {
  const { t, i18n } = useLingui();
  const { count } = row;
  return (
    <Row
      title={row.name}
      detail={t({ message: plural(count, { one: '# reading', other: '# readings' }) })}
    >
      <Wrap>
        {(['min', 'average', 'max'] as const).map((statistic) => (
          <View key={statistic} accessible style={styles.figure}>
            <Text variant="caption" tone="quiet">
              {i18n._(STATISTIC_NAMES[statistic])}
            </Text>
            <Text>{row[statistic]}</Text>
          </View>
        ))}
      </Wrap>
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: '30%' },
});
