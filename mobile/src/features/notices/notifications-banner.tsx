import { useLingui } from '@lingui/react/macro';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';

import { useServices } from '@/device/services';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { useOnline } from '@/ui/use-online';

import { usePushRegistration } from './use-push-registration';

/** Says when alerts can't reach this phone with the app closed, and offers the way to mend it. */
export function NotificationsBanner() {
  const { push, crashReports } = useServices();
  const online = useOnline();
  const { data: state, isError, isFetching, refetch } = usePushRegistration();

  async function ask() {
    await push.requestPermission().catch(crashReports.reportError);
    await refetch();
  }

  if (state === 'askable') return <Invitation onAccept={ask} />;
  if (state === 'blocked') return <Refused />;
  const isUnregistered = state === 'noToken' || (isError && state === undefined);
  return online && isUnregistered ? <Unregistered busy={isFetching} onRetry={refetch} /> : null;
}

function Invitation({ onAccept }: { onAccept: () => unknown }) {
  const { t } = useLingui();
  return (
    <Banner
      tone="brand"
      icon={Bell}
      text={t`Hear at once when a dose isn't confirmed, even with the app closed.`}
    >
      <Button variant="secondary" label={t`Turn on alerts`} onPress={onAccept} />
    </Banner>
  );
}

function Refused() {
  const { t } = useLingui();
  const { links } = useServices();
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t`Notifications are off`}
      text={t`Confirmations and alerts won't arrive while the app is closed. Allow notifications in Settings.`}
    >
      <Button variant="secondary" label={t`Open Settings`} onPress={links.openSettings} />
    </Banner>
  );
}

function Unregistered({ busy, onRetry }: { busy: boolean; onRetry: () => unknown }) {
  const { t } = useLingui();
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t`Alerts may not reach this phone`}
      text={t`It couldn't be set up for notifications. Check the connection and try again. Until then, look in here after each dose.`}
    >
      <Button variant="secondary" label={t`Set up alerts again`} busy={busy} onPress={onRetry} />
    </Banner>
  );
}
