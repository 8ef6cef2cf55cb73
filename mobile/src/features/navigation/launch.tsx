import { SECOND } from '@companion/core/durations';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactNode } from 'react';

import { openSession, SessionProvider, type OpenSession } from '@/api/session';
import { useServices } from '@/device/services';

import { FailureScreen } from './failure-screen';

const RETRY_AFTER = 2 * SECOND;

/** Holds the app back until it knows whose phone this is. A locked keychain only delays that. */
export function Launch({ children }: { children: ReactNode }) {
  const { t } = useLingui();
  const services = useServices();
  const [opened, setOpened] = useState<OpenSession>();
  const [firstFailure, setFirstFailure] = useState<{ error: unknown }>();
  const [attempt, setAttempt] = useState(1);

  useEffect(() => {
    const channelNames = {
      reminders: t`Medicine reminders`,
      alerts: t`Missed doses and warnings`,
      updates: t`Doses taken`,
    };
    const channels = services.push
      .createChannels(channelNames)
      .catch(services.crashReports.reportError);
    let timer: ReturnType<typeof setTimeout> | undefined;

    Promise.all([openSession(services), channels]).then(
      ([session]) => setOpened(session),
      (error: unknown) => {
        setFirstFailure((first) => first ?? { error });
        timer = setTimeout(() => setAttempt(attempt + 1), RETRY_AFTER);
      },
    );
    return () => clearTimeout(timer);
  }, [attempt, services, t]);

  if (opened) return <SessionProvider atLaunch={opened}>{children}</SessionProvider>;
  if (!firstFailure) return null;
  return <FailureScreen error={firstFailure.error} retry={() => setAttempt(attempt + 1)} />;
}
