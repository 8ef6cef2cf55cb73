import { spacedCode } from '@companion/core/link-codes';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Mail from 'lucide-react-native/icons/mail';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { useServices } from '@/device/services';
import { ShareButton } from '@/features/linking/share-button';
import { ShownCode } from '@/features/linking/shown-code';
import { useRelative } from '@/features/relatives/current-relative';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useOnline } from '@/ui/use-online';

import { useCancelInvitations, useInvite } from './queries';

export function Invitations({ openCount }: { openCount: number }) {
  const { t } = useLingui();
  const invite = useInvite();
  const online = useOnline();

  return (
    <>
      <ErrorBanner error={invite.error} />
      <Button
        icon={UserPlus}
        label={t`Invite someone`}
        busy={invite.isPending}
        disabled={!online}
        onPress={() => invite.mutate()}
      />
      {openCount > 0 && <OpenInvitations count={openCount} />}
      {invite.data && (
        <Sheet visible title={t`Invitation`} onClose={invite.reset}>
          <Invitation invitationCode={invite.data.code} />
        </Sheet>
      )}
    </>
  );
}

function Invitation({ invitationCode }: { invitationCode: string }) {
  const { t } = useLingui();
  const name = useRelative().displayName;
  const link = `${useServices().server.url}/join/${invitationCode}`;
  const code = spacedCode(invitationCode);

  return (
    <>
      <Text>{t`Whoever uses this code can see and change ${name}'s health data. They make their own account, then choose “Join with an invitation”.`}</Text>
      <ShownCode code={invitationCode}>{t`For one person, within 24 hours`}</ShownCode>
      <ShareButton
        label={t`Share the invitation`}
        message={t`Help me look after ${name} in Elderly Care Companion. Your invitation code is ${code}, and it works for 24 hours: ${link}`}
      />
    </>
  );
}

function OpenInvitations({ count }: { count: number }) {
  const { t } = useLingui();
  const cancel = useCancelInvitations();

  return (
    <>
      <ErrorBanner error={cancel.error} />
      <Banner
        icon={Mail}
        text={t`${plural(count, { one: '# invitation not used yet', other: '# invitations not used yet' })}`}
      >
        <Button
          variant="secondary"
          label={t`${plural(count, { one: 'Cancel the invitation', other: 'Cancel the invitations' })}`}
          busy={cancel.isPending}
          onPress={() => cancel.mutate()}
        />
      </Banner>
    </>
  );
}
