import type { Relative } from '@companion/core/relatives';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Fragment } from 'react';

import { useHasConsent } from '@/features/account/queries';
import { DeleteAccountRow, WithdrawConsentRow } from '@/features/privacy/account-deletion-rows';
import {
  DeleteHealthDataRow,
  RemoveRelativeRow,
  RemoveRowsWithoutConsent,
} from '@/features/privacy/relative-deletion-rows';
import { Row } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

export function DataSection({ relative }: { relative?: Relative }) {
  const { t } = useLingui();
  const { push } = useRouter();

  return (
    <Section title={t`Data and privacy`}>
      <RowGroup>
        <Row icon={ShieldCheck} title={t`Privacy and consent`} onPress={() => push('/privacy')} />
        {relative && <Row icon={Download} title={t`Export data`} onPress={() => push('/export')} />}
      </RowGroup>
    </Section>
  );
}

export function DeletionSection({ relative }: { relative?: Relative }) {
  const { t } = useLingui();
  const hasConsent = useHasConsent();

  return (
    <Section title={t`Deleting data`}>
      <RowGroup>
        {relative?.isOwner && (
          // The key closes an open question if another relative takes this one's place.
          <Fragment key={relative.id}>
            <DeleteHealthDataRow relative={relative} />
            <RemoveRelativeRow relative={relative} />
          </Fragment>
        )}
        {hasConsent ? <WithdrawConsentRow /> : <RemoveRowsWithoutConsent />}
        <DeleteAccountRow />
      </RowGroup>
      {relative && !relative.isOwner && <OwnerOnlyNote name={relative.displayName} />}
    </Section>
  );
}

function OwnerOnlyNote({ name }: { name: string }) {
  const { t } = useLingui();
  return (
    <Text variant="detail" tone="quiet">
      {t`Only the owner of ${name}'s care circle can delete their data. You can leave from Care circle.`}
    </Text>
  );
}
