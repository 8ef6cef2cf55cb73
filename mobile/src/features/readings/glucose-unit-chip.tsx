import { type GlucoseUnit, glucoseUnit } from '@companion/core/readings';
import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { useRelative } from '@/features/relatives/current-relative';
import { Chip } from '@/ui/chip';
import { ErrorBanner } from '@/ui/error-banner';
import { Row } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useFormat } from '@/ui/use-format';

import { useSetGlucoseUnit } from './queries';
import { glucoseText } from './reading-names';

const EXAMPLE_MG_DL = 110;

export function GlucoseUnitChip() {
  const { t } = useLingui();
  const unit = useRelative().glucoseUnit;
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  return (
    <>
      <Chip
        label={unit}
        spokenLabel={t`${unit}, change the unit`}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t`Glucose unit`} onClose={close}>
        <Units onChosen={close} />
      </Sheet>
    </>
  );
}

function Units({ onChosen }: { onChosen: () => void }) {
  const { t } = useLingui();
  const format = useFormat();
  const { displayName: name, glucoseUnit: current } = useRelative();
  const setUnit = useSetGlucoseUnit();

  function exampleOf(unit: GlucoseUnit): string {
    const example = glucoseText(EXAMPLE_MG_DL, unit, format);
    return t`Numbers like ${example}`;
  }

  return (
    <>
      <Text>{t`Choose the unit that ${name}'s meter shows. Saved readings are converted.`}</Text>
      <RowGroup>
        {glucoseUnit.options.map((unit) => (
          <Row
            key={unit}
            title={unit}
            detail={exampleOf(unit)}
            selected={unit === current}
            onPress={() => setUnit.mutate(unit, { onSuccess: onChosen })}
          />
        ))}
      </RowGroup>
      <ErrorBanner error={setUnit.error} />
    </>
  );
}
