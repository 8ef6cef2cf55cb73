import type { Medication } from '@companion/core/medications';
import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useServices } from '@/device/services';
import { useLogAsNeeded } from '@/features/doses/queries';
import { TakenAtForm } from '@/features/doses/taken-at-form';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { Wrap } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

import { useDateLines } from './use-date-lines';

/** The button and the sheet that log a dose of a medication that is taken as needed. */
export function LogDose({ medication, now }: { medication: Medication; now: Date }) {
  const { t } = useLingui();
  const { newId } = useServices();
  const { lastTaken } = useDateLines(medication, now);
  const log = useLogAsNeeded(medication.id);
  const [id, setId] = useState<string | null>(null);
  const { name } = medication;
  const close = () => setId(null);

  return (
    <Wrap style={{ paddingHorizontal: space.lg, paddingBottom: space.md }}>
      <Chip
        icon={Plus}
        label={t`Log a dose`}
        spokenLabel={t`Log a dose of ${name}`}
        onPress={() => setId(newId())}
      />
      {!!id && (
        <Sheet visible title={name} onClose={close}>
          <Card style={{ gap: space.xs }}>
            <Text variant="strong">{medication.doseText}</Text>
            <Text tone="quiet">{lastTaken}</Text>
          </Card>
          <TakenAtForm
            onSubmit={(confirmedAt) => log.mutateAsync({ id, confirmedAt }).then(close)}
          />
        </Sheet>
      )}
    </Wrap>
  );
}
