import { useLingui } from '@lingui/react/macro';
import History from 'lucide-react-native/icons/history';

import { HealthGate } from '@/features/navigation/health-gate';
import { EmptyState } from '@/ui/empty-state';
import { Loaded } from '@/ui/loaded';
import { Screen } from '@/ui/screen';

import { RECENT_DAYS, useReadings } from './queries';
import { readingRows, useCountedSection } from './reading-list';
import { useShownType } from './use-shown-type';

/** What is too old for the charts can still be read, corrected and deleted. */
export function EarlierReadingsScreen() {
  const { t } = useLingui();
  return (
    <HealthGate title={t`Earlier readings`} pushed>
      <EarlierReadings />
    </HealthGate>
  );
}

function EarlierReadings() {
  const { t } = useLingui();
  const type = useShownType();
  const earlier = useReadings('earlier');
  const section = useCountedSection(earlier.data?.filter((one) => one.type === type) ?? []);
  const days = RECENT_DAYS;

  return (
    <Screen
      title={t`Earlier readings`}
      query={earlier}
      list={{ ...readingRows, sections: [section] }}
    >
      <Loaded query={earlier}>
        {() =>
          section.data.length === 0 && (
            <EmptyState
              icon={History}
              title={t`No earlier readings`}
              text={t`Readings move here once they are ${days} days old.`}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
