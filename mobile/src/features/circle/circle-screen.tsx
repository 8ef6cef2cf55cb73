import type { Circle } from '@companion/core/circle';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';

import { HealthGate } from '@/features/navigation/health-gate';
import { useRelative } from '@/features/relatives/current-relative';
import { useRelativeCalls } from '@/features/relatives/queries';
import { ErrorBanner } from '@/ui/error-banner';
import { Loaded } from '@/ui/loaded';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';

import { Invitations } from './invitations';
import { LeaveButton } from './leave-button';
import { MemberRow } from './member-row';
import { useCircle } from './queries';

export function CircleScreen() {
  const { t } = useLingui();
  return (
    <HealthGate title={t`Care circle`} pushed>
      <CirclePage />
    </HealthGate>
  );
}

function CirclePage() {
  const { t } = useLingui();
  const query = useCircle();
  return (
    <Screen title={t`Care circle`} query={query}>
      <Loaded query={query}>{(circle) => <Members {...circle} />}</Loaded>
    </Screen>
  );
}

function Members({ members, openInvitations }: Circle) {
  const { t } = useLingui();
  const { displayName: name, isOwner } = useRelative();
  const you = members.find(({ isYou }) => isYou);
  const longestStanding = members.find(({ isYou }) => !isYou);

  return (
    <>
      <Text tone="quiet">{t`Everyone here sees and edits ${name}'s plan, and gets the alerts. Only the owner invites or removes people.`}</Text>
      <RowGroup>
        {members.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </RowGroup>
      {isOwner && <Invitations openCount={openInvitations} />}
      <YourAlerts />
      {you && !isOwner && <LeaveButton you={you} />}
      {you && isOwner && longestStanding && <LeaveButton you={you} heir={longestStanding} />}
    </>
  );
}

function YourAlerts() {
  const { t } = useLingui();
  const { id, mutesTaken } = useRelative();
  const calls = useRelativeCalls();
  const mute = useMutation({ mutationFn: (mutes: boolean) => calls.muteTaken(id, mutes) });

  return (
    <Section title={t`Your alerts`}>
      <ErrorBanner error={mute.error} />
      <RowGroup>
        <SwitchRow
          title={t`Mute “Taken”`}
          detail={t`Only for you. You'll still hear when a dose isn't confirmed.`}
          value={mute.isPending ? mute.variables : mutesTaken}
          onChange={mute.mutate}
        />
      </RowGroup>
    </Section>
  );
}
