import type { MessageDescriptor } from '@lingui/core';
import { useLingui } from '@lingui/react';
import type { ReactNode } from 'react';

import { Card } from '@/ui/card';
import { Pill } from '@/ui/pill';
import { Row } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

import type { MedicationLine } from './words/medications';
import { joined, type Entry } from './words/wording';

interface Props<Item> {
  title: MessageDescriptor;
  items: Item[];
  /** What to say when there are no items. Without it, the section is then left out. */
  empty?: MessageDescriptor;
}

export function EntrySection({ items, ...section }: Props<Entry>) {
  const rows = items.map((entry, index) => <Row key={index} {...entry} />);
  return <RowsSection {...section} items={rows} />;
}

export function MedicationSection({ items, ...section }: Props<MedicationLine>) {
  const rows = items.map((line) => <MedicationRow key={line.id} {...line} />);
  return <RowsSection {...section} items={rows} />;
}

function MedicationRow(line: MedicationLine) {
  const { name, doseText, schedule, standing, hadDueDoses, percent, counts } = line;
  return (
    <Row title={name} detail={joined(doseText, schedule)}>
      {!!counts && <Text variant="label">{joined(hadDueDoses && percent, counts)}</Text>}
      {!!standing && <Pill label={standing} />}
    </Row>
  );
}

function RowsSection({ title, items, empty }: Props<ReactNode>) {
  const { i18n } = useLingui();
  const content =
    items.length > 0 ? <RowGroup>{items}</RowGroup> : empty && <Nothing text={empty} />;
  return content && <Section title={i18n._(title)}>{content}</Section>;
}

export function Nothing({ text }: { text: MessageDescriptor }) {
  const { i18n } = useLingui();
  return (
    <Card>
      <Text tone="quiet">{i18n._(text)}</Text>
    </Card>
  );
}
