import { SECOND, timeBetween } from '@companion/core/durations';
import { useLingui } from '@lingui/react/macro';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactNode } from 'react';

import { useServices } from '@/device/services';
import { useRelatives } from '@/features/relatives/queries';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import { Loading } from '@/ui/loading';
import { useOnline } from '@/ui/use-online';

import type { PhoneCodeQuery } from './queries';
import { ShownCode } from './shown-code';

/** The live connection usually brings the news first. This is for when it is down. */
const ASK_IF_USED_EVERY = 5 * SECOND;

interface Props {
  query: PhoneCodeQuery;
  /** What can be done with the code, for as long as it is good. */
  children?: ReactNode;
}

/** A link or unlink code with its countdown, or else why there is none. */
export function PhoneCode({ query, children }: Props) {
  const { t } = useLingui();
  const online = useOnline();

  if (query.isFetching) return <Loading />;
  return (
    <>
      {online ? (
        <ErrorBanner error={query.error} />
      ) : (
        <Banner
          tone="warning"
          icon={WifiOff}
          text={t`You're offline. A new code needs a connection.`}
        />
      )}
      {query.isSuccess && <Countdown {...query.data}>{children}</Countdown>}
      <Button
        variant="secondary"
        icon={RefreshCw}
        label={t`Get a new code`}
        disabled={!online}
        onPress={() => query.refetch()}
      />
    </>
  );
}

function Countdown(props: { code: string; expiresAt: string; children: ReactNode }) {
  const { t } = useLingui();
  const seconds = useSecondsUntil(props.expiresAt);
  const timeLeft = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  useRelatives({ refetchInterval: seconds > 0 ? ASK_IF_USED_EVERY : undefined });

  if (seconds <= 0) {
    return (
      <Banner
        tone="warning"
        title={t`Code expired`}
        text={t`Get a new one when you're both ready.`}
      />
    );
  }
  return (
    <>
      <ShownCode code={props.code}>{t`Expires in ${timeLeft}`}</ShownCode>
      {props.children}
    </>
  );
}

function useSecondsUntil(instant: string): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now().getTime());

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now().getTime()), SECOND);
    return () => clearInterval(timer);
  }, [clock]);

  return Math.ceil(timeBetween(now, instant) / SECOND);
}
