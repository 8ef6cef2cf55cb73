import { DISCLAIMER } from '@companion/core/disclaimer';
import type { Summary } from '@companion/core/summary';
import { useLingui } from '@lingui/react';

import { useServices } from '@/device/services';
import { Banner } from '@/ui/banner';
import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useFormat } from '@/ui/use-format';

import { EntrySection, MedicationSection } from './list-sections';
import { ReadingsSection } from './readings-section';
import { adherenceSentences, percentInWords } from './words/adherence';
import { listsInWords } from './words/lists';
import { medicationLines } from './words/medications';
import { readingsParts } from './words/readings';
import { datesInWords, HEADINGS, WHEN_EMPTY, type Wording } from './words/wording';

export function SummaryView({ summary }: { summary: Summary }) {
  const { locale } = useServices();
  const wording = { i18n: useLingui().i18n, format: useFormat(summary.timeZone) };
  const { current, stopped } = medicationLines(summary, wording);
  const lists = listsInWords(summary, wording);

  return (
    <>
      <Overview summary={summary} wording={wording} />
      <MedicationSection title={HEADINGS.current} items={current} empty={WHEN_EMPTY.current} />
      <MedicationSection title={HEADINGS.stopped} items={stopped} />
      <EntrySection title={HEADINGS.changes} items={lists.changes} empty={WHEN_EMPTY.changes} />
      {readingsParts(summary, wording).map((part) => (
        <ReadingsSection key={part.type} {...part} />
      ))}
      <EntrySection
        title={HEADINGS.appointments}
        items={lists.appointments}
        empty={WHEN_EMPTY.appointments}
      />
      <EntrySection title={HEADINGS.asNeeded} items={lists.asNeeded} />
      <EntrySection title={HEADINGS.skipped} items={lists.skipped} />
      <EntrySection title={HEADINGS.notes} items={lists.notes} />
      <Banner text={DISCLAIMER[locale.language]} />
    </>
  );
}

function Overview({ summary, wording }: { summary: Summary; wording: Wording }) {
  return (
    <Card>
      <Column gap="xxs">
        <Text variant="title">{summary.displayName}</Text>
        <Text variant="detail" tone="quiet">
          {datesInWords(summary, wording)}
        </Text>
      </Column>
      <Column gap="xxs" accessible>
        <Text variant="label">{wording.i18n._(HEADINGS.adherence)}</Text>
        <Text variant="largeTitle">{percentInWords(summary.doses, wording)}</Text>
        <Text variant="detail" tone="quiet">
          {adherenceSentences(summary, wording).join(' ')}
        </Text>
      </Column>
    </Card>
  );
}
