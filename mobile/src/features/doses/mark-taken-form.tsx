import type { Dose } from '@companion/core/doses';
import { useState } from 'react';

import { RowGroup } from '@/ui/row-group';
import { SwitchRow } from '@/ui/switch-row';

import { useMarkTaken } from './queries';
import { TakenAtForm } from './taken-at-form';

interface Props {
  /** All due at one time. Of several, the caregiver can leave some out. */
  doses: Dose[];
  onDone: () => void;
}

export function MarkTakenForm({ doses, onDone }: Props) {
  const markTaken = useMarkTaken();
  const [isLeftOut, setIsLeftOut] = useState<Record<string, boolean>>({});
  const ids = doses.map(({ id }) => id).filter((id) => !isLeftOut[id]);

  return (
    <>
      {doses.length > 1 && (
        <RowGroup>
          {doses.map(({ id, name, doseText }) => (
            <SwitchRow
              key={id}
              title={name}
              detail={doseText}
              value={!isLeftOut[id]}
              onChange={(isTaken) => setIsLeftOut({ ...isLeftOut, [id]: !isTaken })}
            />
          ))}
        </RowGroup>
      )}
      <TakenAtForm
        scheduledAt={doses[0]?.scheduledAt}
        disabled={ids.length === 0}
        onSubmit={(confirmedAt) => markTaken.mutateAsync({ ids, confirmedAt }).then(onDone)}
      />
    </>
  );
}
