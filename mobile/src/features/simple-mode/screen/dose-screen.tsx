import { HOUR, timeBetween } from '@companion/core/durations';
import { useLingui } from '@lingui/react/macro';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Phone from 'lucide-react-native/icons/phone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';

import { useServices } from '@/device/services';
import { UnlinkPrompt } from '@/features/linking/unlink-prompt';
import { useNow } from '@/ui/use-now';

import { useLinkedPhone } from '../sync/use-linked-phone';
import { Header } from './header';
import { MessageView } from './message-view';
import { PlanView } from './plan-view';

/** A clock that is further from the server's would offer doses at the wrong time of day. */
const CLOCK_LEEWAY = 3 * HOUR;

/** The whole app, on the relative's phone. */
export function DoseScreen() {
  const { t } = useLingui();
  const { clock, crashReports } = useServices();
  const { phone, plan, isOutOfReach, clockAheadBy = 0 } = useLinkedPhone();
  const [isUnlinking, setUnlinking] = useState(false);
  // The tick only redraws: a background sync can bring a plan hours after the last one.
  useNow();
  const now = clock.now().toISOString();

  function askForUnlinkCode() {
    setUnlinking(true);
    // An unlinked phone can no longer hand in its outbox.
    phone.sync().catch(crashReports.reportError);
  }

  if (plan === undefined) return null;
  if (isUnlinking) {
    const unlink = () => void phone.unlink().catch(crashReports.reportError);
    return <UnlinkPrompt onUnlinked={unlink} onClose={() => setUnlinking(false)} />;
  }

  const header = <Header plan={plan} now={now} onHeld={askForUnlinkCode} />;
  if (!plan) return <AwaitingPlan header={header} isOutOfReach={isOutOfReach} />;

  const { caregiverName } = plan;
  const call = { header, icon: Phone, title: t`Please call ${caregiverName}.` };
  if (now >= plan.until) {
    return (
      <MessageView {...call} text={t`This phone needs the internet to know your medicines.`} />
    );
  }
  if (clockAheadBy > CLOCK_LEEWAY || timeBetween(now, plan.madeAt) > CLOCK_LEEWAY) {
    return <MessageView {...call} text={t`The time on this phone is wrong.`} />;
  }
  return <PlanView phone={phone} scene={{ plan, now, header }} />;
}

function AwaitingPlan({ header, isOutOfReach }: { header: ReactNode; isOutOfReach?: boolean }) {
  const { t } = useLingui();
  const message = isOutOfReach
    ? {
        icon: WifiOff,
        title: t`No connection.`,
        text: t`This phone needs the internet to know your medicines.`,
      }
    : { icon: Hourglass, title: t`One moment.`, text: t`Getting your medicines ready.` };

  return <MessageView header={header} {...message} />;
}
