import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { HealthGate } from '@/features/navigation/health-gate';
import { useRelative } from '@/features/relatives/current-relative';
import { useRelativeCalls, useRelatives } from '@/features/relatives/queries';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import { Row } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { SwitchRow } from '@/ui/switch-row';
import { useFormat } from '@/ui/use-format';

import { UnlinkRows } from './unlink-rows';

export function PhoneScreen() {
  const { t } = useLingui();
  return (
    <HealthGate title={t`Their phone`} pushed>
      <PhoneSettings />
    </HealthGate>
  );
}

function PhoneSettings() {
  const { t } = useLingui();
  const router = useRouter();
  const { displayName: name, phoneLinkedAt } = useRelative();
  const openLinking = () => router.push('/relative/link');

  return (
    <Screen title={t`${name}'s phone`} query={useRelatives()}>
      {phoneLinkedAt ? (
        <LinkedBanner since={phoneLinkedAt} />
      ) : (
        <Banner
          tone="warning"
          title={t`Not linked`}
          text={t`${name} gets no reminders until a phone is linked.`}
        >
          <Button label={t`Link the phone`} onPress={openLinking} />
        </Banner>
      )}
      <Extras />
      {!!phoneLinkedAt && (
        <Section title={t`Change or unlink`}>
          <RowGroup>
            <Row title={t`Link another phone`} onPress={openLinking} />
            <UnlinkRows />
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}

function LinkedBanner({ since }: { since: string }) {
  const { t } = useLingui();
  const date = useFormat().date(since);
  return <Banner tone="success" title={t`Linked`} text={t`Since ${date}`} />;
}

function Extras() {
  const { t } = useLingui();
  const router = useRouter();
  const relative = useRelative();
  const calls = useRelativeCalls();
  const speak = useMutation({
    mutationFn: (speaksDoses: boolean) => calls.change(relative.id, { speaksDoses }),
  });

  return (
    <Section title={t`On their phone`}>
      <ErrorBanner error={speak.error} />
      <RowGroup>
        <SwitchRow
          title={t`Read doses aloud`}
          detail={t`It says each medicine as it appears.`}
          value={speak.isPending ? speak.variables : relative.speaksDoses}
          onChange={speak.mutate}
        />
        <Row
          title={t`Ask for readings`}
          detail={t`Blood pressure or glucose, at times you set.`}
          onPress={() => router.push('/reading-prompts')}
        />
      </RowGroup>
    </Section>
  );
}
