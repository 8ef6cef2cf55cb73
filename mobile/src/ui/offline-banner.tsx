import { useLingui } from '@lingui/react/macro';
import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Banner } from './banner';
import { useFormat } from './use-format';
import { useNow } from './use-now';
import { useOnline } from './use-online';

export type QueryFreshness = Pick<
  UseQueryResult,
  'data' | 'dataUpdatedAt' | 'isError' | 'failureCount'
>;

export function OfflineBanner({ query }: { query: QueryFreshness }) {
  const online = useOnline();
  const outOfTouch = !online || query.isError || query.failureCount > 0;

  if (!outOfTouch || query.data === undefined) return null;
  return <LastUpdated at={new Date(query.dataUpdatedAt)} />;
}

function LastUpdated({ at }: { at: Date }) {
  const { t } = useLingui();
  const when = useFormat().moment(at, useNow());

  return <Banner tone="warning" icon={WifiOff} text={t`Offline, last updated ${when}`} />;
}
