import type { Relative } from '@companion/core/relatives';
import { useLingui } from '@lingui/react/macro';

import { ConfirmEmailBanner } from '@/features/account/confirm-email-banner';
import { useAccount, useHasConsent } from '@/features/account/queries';
import { ConsentNeeded } from '@/features/consent/consent-needed';
import { Disclaimer } from '@/features/privacy/disclaimer';
import { RelativeContext, useChosenRelative } from '@/features/relatives/current-relative';
import { useRelatives } from '@/features/relatives/queries';
import { RelativeSwitch } from '@/features/relatives/relative-switch';
import { Loaded } from '@/ui/loaded';
import { TabScreen } from '@/ui/tab-screen';

import { AccountSection } from './account-section';
import { DataSection, DeletionSection } from './data-section';
import { NoRelativeSection, RelativeSection } from './relative-section';

/** It has no gate: the account, the privacy text and deletion must be in reach without consent. */
export function MoreScreen() {
  const { t } = useLingui();
  const hasConsent = useHasConsent();
  const chosen = useChosenRelative();
  const relative = hasConsent ? chosen : undefined;

  const relativeSwitch = relative && (
    <RelativeContext value={relative}>
      <RelativeSwitch />
    </RelativeContext>
  );

  return (
    <TabScreen title={t`More`} trailing={relativeSwitch} query={useAccount()}>
      <ConfirmEmailBanner />
      {hasConsent ? <Relatives chosen={relative} /> : <ConsentNeeded />}
      <AccountSection />
      <DataSection relative={relative} />
      <DeletionSection relative={relative} />
      <Disclaimer />
    </TabScreen>
  );
}

function Relatives({ chosen }: { chosen?: Relative }) {
  const relatives = useRelatives();
  if (chosen) return <RelativeSection relative={chosen} />;
  return <Loaded query={relatives}>{(all) => all.length === 0 && <NoRelativeSection />}</Loaded>;
}
