import type { PlannedDose } from '@companion/core/doses';

import { SimpleText, type SimpleVariant } from './simple-text';

export function Medicine({ dose }: { dose: PlannedDose }) {
  return (
    <>
      <SimpleText role="heading" variant={sizeFor(dose.name)}>
        {dose.name}
      </SimpleText>
      <SimpleText variant="lead">{dose.doseText}</SimpleText>
    </>
  );
}

/** A long name is set smaller, so that its dose stays in view below it. */
function sizeFor({ length }: string): SimpleVariant {
  if (length <= 24) return 'name';
  return length <= 44 ? 'title' : 'strong';
}
