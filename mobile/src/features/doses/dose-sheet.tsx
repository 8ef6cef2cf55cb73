import { opensAt } from '@companion/core/dose-windows';
import type { Dose } from '@companion/core/doses';
import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState } from 'react';

import { useRelative } from '@/features/relatives/current-relative';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Row } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useFormat } from '@/ui/use-format';

import { DosePill } from './dose-pill';
import { MarkTakenForm } from './mark-taken-form';
import { SkipForm } from './skip-form';
import { UndoAnswer } from './undo-answer';
import { useAnsweredBy } from './use-answered-by';

interface Props {
  dose: Dose;
  now: Date;
  onClose: () => void;
}

export function DoseSheet({ dose, now, onClose }: Props) {
  const format = useFormat(useRelative().timeZone);
  const answeredBy = useAnsweredBy(dose);
  const due = `${format.day(dose.localDate, now)}, ${format.time(dose.localTime)}`;

  return (
    <Sheet visible title={dose.name} onClose={onClose}>
      <RowGroup>
        <Row title={dose.doseText} detail={due} trailing={<DosePill dose={dose} now={now} />}>
          {!!answeredBy && (
            <Text variant="detail" tone="quiet">
              {answeredBy}
            </Text>
          )}
        </Row>
      </RowGroup>
      <Answers dose={dose} now={now} onClose={onClose} />
    </Sheet>
  );
}

function Answers({ dose, now, onClose }: Props) {
  const { t } = useLingui();
  const [answer, setAnswer] = useState<'taken' | 'skipped' | null>(null);

  if (dose.status === 'taken') return <UndoAnswer dose={dose} onDone={onClose} />;
  if (answer === 'taken') return <MarkTakenForm doses={[dose]} onDone={onClose} />;
  if (answer === 'skipped') return <SkipForm dose={dose} onDone={onClose} />;

  return (
    <Column gap="sm">
      {opensAt(dose) <= now.toISOString() && (
        <Button icon={Check} label={t`Mark as taken`} onPress={() => setAnswer('taken')} />
      )}
      {dose.status === 'skipped' ? (
        <UndoAnswer dose={dose} onDone={onClose} />
      ) : (
        <Button
          variant="secondary"
          icon={SkipForward}
          label={t`Skip this dose`}
          onPress={() => setAnswer('skipped')}
        />
      )}
    </Column>
  );
}
