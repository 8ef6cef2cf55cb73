import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { useAccount, useHasConsent } from '@/features/account/queries';
import { RelativeContext, useChosenRelative } from '@/features/relatives/current-relative';
import { useRelatives } from '@/features/relatives/queries';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Loaded } from '@/ui/loaded';
import { Loading } from '@/ui/loading';
import { Screen } from '@/ui/screen';
import { TabScreen } from '@/ui/tab-screen';

interface Props {
  title: string;
  /** For a screen that is pushed over the tabs, and so has a back button. */
  pushed?: boolean;
  children: ReactNode;
}

/** Shows its children only with consent and a relative, and starts them afresh for each relative. */
export function HealthGate({ title, pushed, children }: Props) {
  const hasConsent = useHasConsent();
  const relative = useChosenRelative();
  const Frame = pushed ? Screen : TabScreen;

  if (!hasConsent || !relative) {
    return <Frame title={title}>{hasConsent ? <NoRelative /> : <Locked />}</Frame>;
  }
  return (
    <RelativeContext key={relative.id} value={relative}>
      {children}
    </RelativeContext>
  );
}

function Locked() {
  const { t } = useLingui();
  const router = useRouter();

  return (
    <Loaded query={useAccount()}>
      {() => (
        <EmptyState
          icon={Lock}
          title={t`Your consent is needed`}
          text={t`Medications, doses, appointments and readings are stored only once you agree.`}
        >
          <Button label={t`Review consent`} onPress={() => router.push('/consent')} />
        </EmptyState>
      )}
    </Loaded>
  );
}

function NoRelative() {
  const { t } = useLingui();
  const router = useRouter();

  return (
    <Loaded query={useRelatives()}>
      {(relatives) =>
        relatives.length > 0 ? (
          <Loading />
        ) : (
          <EmptyState
            icon={HeartHandshake}
            title={t`Who do you look after?`}
            text={t`Add your relative to begin. If someone in your family already has, ask them for an invitation.`}
          >
            <Button label={t`Add a relative`} onPress={() => router.push('/relative/new')} />
            <Button
              variant="quiet"
              label={t`Join with an invitation`}
              onPress={() => router.push('/join')}
            />
          </EmptyState>
        )
      }
    </Loaded>
  );
}
