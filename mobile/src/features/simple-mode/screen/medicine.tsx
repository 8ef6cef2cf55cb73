import type { PlannedDose } from '@companion/core/doses';

import { SimpleText, type SimpleVariant } from './simple-text';

interface Sizes {
  name: SimpleVariant;
  doseText: SimpleVariant;
  mostGrowth?: number;
}

export function Medicine({ dose }: { dose: PlannedDose }) {
  const { name, doseText, mostGrowth } = sizesFor(dose.name.length + dose.doseText.length);

  return (
    <>
      <SimpleText role="heading" variant={name} maxFontSizeMultiplier={mostGrowth}>
        {dose.name}
      </SimpleText>
      <SimpleText variant={doseText} maxFontSizeMultiplier={mostGrowth}>
        {dose.doseText}
      </SimpleText>
    </>
  );
}

/** Long texts are set smaller, so that the dose is seen without scrolling. */
function sizesFor(letters: number): Sizes {
  if (letters <= 40) return { name: 'name', doseText: 'lead' };
  if (letters <= 64) return { name: 'title', doseText: 'body', mostGrowth: 1.2 };
  return { name: 'strong', doseText: 'body', mostGrowth: 1 };
}
