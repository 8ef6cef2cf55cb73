import { useEffect, useState, useSyncExternalStore } from 'react';

import { useSession } from '@/api/session';
import { useLiveConnection } from '@/api/use-live-connection';
import { useServices, type Services } from '@/device/services';

import { linkedPhoneOf, type LinkedPhone } from './linked-phone';

/** Keeps the phone in sync for as long as the screen is up, and leaves simple mode after a wipe. */
export function useLinkedPhone() {
  const services = useServices();
  const { reportError } = services.crashReports;
  const session = useSession();
  const { reopen } = session;
  const [phone] = useState(() => linkedPhoneOf(services));
  const state = useSyncExternalStore(phone.state.subscribe, phone.state.get);

  useEffect(() => keepInSync(phone, services), [phone, services]);
  useLiveConnection(session.kind === 'relative' ? session.deviceToken : undefined, () => {
    phone.sync().catch(reportError);
  });

  useEffect(() => {
    if (state.isWiped) reopen().catch(reportError);
  }, [state.isWiped, reopen, reportError]);

  return { phone, ...state };
}

function keepInSync(phone: LinkedPhone, services: Services): () => void {
  const { appState, backgroundSync, clock, crashReports, network, push, reminders } = services;
  const refresh = () => void phone.refresh().catch(crashReports.reportError);
  const reportPushToken = () => void phone.reportPushToken().catch(crashReports.reportError);

  function catchUpIf(isBack: boolean) {
    if (!isBack) return;
    refresh();
    reportPushToken();
  }

  catchUpIf(true);
  backgroundSync.register().catch(crashReports.reportError);
  const stops = [
    appState.onChange(catchUpIf),
    network.onChange(catchUpIf),
    clock.onTick(refresh),
    reminders.onTapped(refresh),
    push.onReceived(refresh),
    push.onTapped(refresh),
    push.onTokenChange(reportPushToken),
  ];
  return () => stops.forEach((stop) => stop());
}
