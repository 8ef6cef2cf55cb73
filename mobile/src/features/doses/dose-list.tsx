import type { Dose } from '@companion/core/doses';
import { useState } from 'react';

import { useRelative } from '@/features/relatives/current-relative';
import { Row } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';
import { Text } from '@/ui/text';
import { useFormat } from '@/ui/use-format';

import { DosePill } from './dose-pill';
import { DoseSheet } from './dose-sheet';
import { useAnsweredBy } from './use-answered-by';

export function DoseList({ doses, now }: { doses: Dose[]; now: Date }) {
  const [openId, setOpenId] = useState<string | null>(null);
  const open = doses.find(({ id }) => id === openId);

  return (
    <>
      <RowGroup>
        {doses.map((dose) => (
          <DoseRow key={dose.id} dose={dose} now={now} onPress={() => setOpenId(dose.id)} />
        ))}
      </RowGroup>
      {open && <DoseSheet dose={open} now={now} onClose={() => setOpenId(null)} />}
    </>
  );
}

function DoseRow({ dose, now, onPress }: { dose: Dose; now: Date; onPress: () => void }) {
  const format = useFormat(useRelative().timeZone);
  const answeredBy = useAnsweredBy(dose);

  return (
    <Row
      title={dose.name}
      detail={`${format.time(dose.localTime)} · ${dose.doseText}`}
      trailing={<DosePill dose={dose} now={now} />}
      chevron={false}
      onPress={onPress}
    >
      {!!answeredBy && dose.source !== 'relative' && (
        <Text variant="caption" tone="quiet">
          {answeredBy}
        </Text>
      )}
    </Row>
  );
}
