import type { Member } from '@companion/core/circle';
import { useLingui } from '@lingui/react/macro';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';

import { useRelative } from '@/features/relatives/current-relative';
import { Banner } from '@/ui/banner';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { IconButton } from '@/ui/icon-button';
import { Pill } from '@/ui/pill';
import { Row } from '@/ui/row';

import { useRemove } from './queries';

export function MemberRow({ member }: { member: Member }) {
  const { t } = useLingui();
  const mayRemove = useRelative().isOwner;
  const [isAsking, setIsAsking] = useState(false);
  const memberName = member.displayName;
  const removeButton = mayRemove && (
    <IconButton
      icon={UserMinus}
      tone="danger"
      label={t`Remove ${memberName}`}
      onPress={() => setIsAsking(true)}
    />
  );

  return (
    <>
      <Row
        title={member.isYou ? t`${memberName} (you)` : memberName}
        detail={member.email}
        trailing={member.isOwner ? <Pill label={t`Owner`} /> : removeButton}
      />
      {isAsking && <RemoveSheet member={member} onClose={() => setIsAsking(false)} />}
    </>
  );
}

function RemoveSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const { t } = useLingui();
  const name = useRelative().displayName;
  const memberName = member.displayName;
  const remove = useRemove(member);

  return (
    <ConfirmSheet
      visible
      title={t`Remove ${memberName}?`}
      text={t`${memberName} will lose ${name}'s data and alerts at once. What they recorded stays, and open invitations are cancelled.`}
      confirmLabel={t`Remove from the circle`}
      busy={remove.isPending}
      error={remove.error}
      onConfirm={() => remove.mutate()}
      onClose={onClose}
    >
      {member.linkedThePhone && (
        <Banner
          tone="warning"
          text={t`${memberName} linked the phone, and it stays linked. If you aren't sure that ${name} is the one who has it, unlink it.`}
        />
      )}
    </ConfirmSheet>
  );
}
