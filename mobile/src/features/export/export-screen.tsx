import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Activity from 'lucide-react-native/icons/activity';
import Calendar from 'lucide-react-native/icons/calendar';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pill from 'lucide-react-native/icons/pill';
import Share from 'lucide-react-native/icons/share';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ActivityIndicator } from 'react-native';

import { HealthGate } from '@/features/navigation/health-gate';
import { useRelative } from '@/features/relatives/current-relative';
import { Banner } from '@/ui/banner';
import { ErrorBanner } from '@/ui/error-banner';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useOnline } from '@/ui/use-online';

import { useShareExport } from './queries';

const FILES = [
  { kind: 'doses', icon: ListChecks, title: msg`Doses` },
  { kind: 'readings', icon: Activity, title: msg`Readings` },
  { kind: 'medications', icon: Pill, title: msg`Medications` },
  { kind: 'appointments', icon: Calendar, title: msg`Appointments` },
] as const;

export function ExportScreen() {
  const { t } = useLingui();
  return (
    <HealthGate pushed title={t`Export`}>
      <Files />
    </HealthGate>
  );
}

function Files() {
  const { t } = useLingui();
  const online = useOnline();
  const { id, displayName: name } = useRelative();
  const { mutate: share, isPending, variables: sharedKind, error } = useShareExport(id);

  return (
    <Screen title={t`Export`}>
      <Text>{t`Each file holds ${name}'s whole history, as CSV that opens in a spreadsheet.`}</Text>
      {!online && <Banner tone="warning" icon={WifiOff} text={t`Exporting needs a connection.`} />}
      <RowGroup>
        {FILES.map(({ kind, icon, title }) => (
          <Touchable
            key={kind}
            role="button"
            disabled={isPending || !online}
            onPress={() => share(kind)}
          >
            <Row
              icon={icon}
              title={t(title)}
              trailing={<ShareMark busy={isPending && sharedKind === kind} />}
            />
          </Touchable>
        ))}
      </RowGroup>
      <ErrorBanner error={error} />
      <Text variant="detail" tone="quiet">
        {t`Anyone who gets a file can read it, and deleting data here doesn't take it back.`}
      </Text>
    </Screen>
  );
}

function ShareMark({ busy }: { busy: boolean }) {
  const { colors } = useTheme();
  return busy ? <ActivityIndicator color={colors.brand} /> : <Icon icon={Share} tone="brand" />;
}
