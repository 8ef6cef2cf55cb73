import type { Medication } from '@companion/core/medications';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import Pill from 'lucide-react-native/icons/pill';
import { useState, type ReactNode } from 'react';

import { HealthGate } from '@/features/navigation/health-gate';
import { EmptyState } from '@/ui/empty-state';
import { Loaded } from '@/ui/loaded';
import { Screen } from '@/ui/screen';

import { useMedications } from '../queries';

interface Props {
  title: string;
  children: (medication: Medication) => ReactNode;
}

/** Finds the medication that the route names. */
export function WithMedication(props: Props) {
  return (
    <HealthGate title={props.title} pushed>
      <Found {...props} />
    </HealthGate>
  );
}

function Found({ title, children }: Props) {
  const { t } = useLingui();
  const params = useLocalSearchParams<{ id: string }>();
  const query = useMedications();
  const listed = query.data?.find(({ id }) => id === params.id);

  // Kept as it was first found, so that a form outlives another caregiver's delete.
  const [medication, setMedication] = useState(listed);
  if (listed && !medication) setMedication(listed);
  if (medication) return children(medication);

  return (
    <Screen title={title}>
      <Loaded query={query}>
        {() => <EmptyState icon={Pill} tone="neutral" title={t`This medication was deleted`} />}
      </Loaded>
    </Screen>
  );
}
