import { useLingui } from '@lingui/react/macro';
import Hospital from 'lucide-react-native/icons/hospital';
import { useState } from 'react';

import { useRelative } from '@/features/relatives/current-relative';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Row } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';
import { useFormat } from '@/ui/use-format';

import { useSetHold } from './queries';

/** Offers the hold, unless it has begun. */
export function HoldRow() {
  const { t } = useLingui();
  const { displayName: name, heldSince } = useRelative();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      {!heldSince && (
        <RowGroup>
          <Row
            icon={Hospital}
            title={t`Hold everything`}
            detail={t`For a hospital stay`}
            onPress={() => setIsAsking(true)}
          />
        </RowGroup>
      )}
      {isAsking && (
        <HoldSheet
          held
          title={t`Hold every medication?`}
          text={t`${name}'s phone won't ring for any dose, and none will count as missed, until you end the hold.`}
          confirmLabel={t`Put on hold`}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

/** Shows while every medication is on hold, with the way to end it. */
export function HoldBanner() {
  const { t } = useLingui();
  const { displayName: name, timeZone, heldSince } = useRelative();
  const format = useFormat(timeZone);
  const [isAsking, setIsAsking] = useState(false);
  const date = heldSince && format.shortDate(heldSince);

  return (
    <>
      {!!date && (
        <Banner
          tone="warning"
          icon={Hospital}
          title={t`Medications are on hold`}
          text={t`Since ${date}. ${name} gets no reminders, and you get no alerts about doses.`}
        >
          <Button variant="secondary" label={t`End the hold`} onPress={() => setIsAsking(true)} />
        </Banner>
      )}
      {isAsking && (
        <HoldSheet
          held={false}
          title={t`End the hold?`}
          text={t`If the prescriptions have changed, update them first. A medication that was paused on its own stays paused.`}
          confirmLabel={t`Restart reminders`}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

interface SheetProps {
  held: boolean;
  title: string;
  text: string;
  confirmLabel: string;
  onClose: () => void;
}

function HoldSheet({ held, ...sheet }: SheetProps) {
  const setHold = useSetHold();

  return (
    <ConfirmSheet
      {...sheet}
      visible
      variant="primary"
      busy={setHold.isPending}
      error={setHold.error}
      onConfirm={() => setHold.mutate(held, { onSuccess: sheet.onClose })}
    />
  );
}
