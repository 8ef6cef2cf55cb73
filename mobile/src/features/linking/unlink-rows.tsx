import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { useRelative } from '@/features/relatives/current-relative';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';

import { PhoneCode } from './phone-code';
import { usePhoneCode, useUnlink } from './queries';
import { Steps } from './steps';

/** Shown only while a phone is linked, so its sheets go by themselves once it is not. */
export function UnlinkRows() {
  const { t } = useLingui();
  const name = useRelative().displayName;
  const unlink = useUnlink();
  const [sheet, setSheet] = useState<'code' | 'question'>();

  function close() {
    setSheet(undefined);
    unlink.reset();
  }

  return (
    <>
      <Row title={t`Get an unlink code`} onPress={() => setSheet('code')} />
      <Row danger title={t`Unlink now`} onPress={() => setSheet('question')} />
      <Sheet visible={sheet === 'code'} title={t`Unlink code`} onClose={close}>
        <UnlinkCode />
      </Sheet>
      <ConfirmSheet
        visible={sheet === 'question'}
        title={t`Unlink ${name}'s phone?`}
        text={t`When it next connects, its reminders stop and its copy is wiped, with any confirmations that it hasn't sent yet. Medications and history stay here.`}
        confirmLabel={t`Unlink`}
        busy={unlink.isPending}
        error={unlink.error}
        onConfirm={() => unlink.mutate()}
        onClose={close}
      />
    </>
  );
}

function UnlinkCode() {
  const { t } = useLingui();
  const name = useRelative().displayName;

  return (
    <>
      <Steps
        steps={[
          t`On ${name}'s phone, hold the name at the top for five seconds.`,
          t`Type this code there. Its reminders will stop.`,
        ]}
      />
      <PhoneCode query={usePhoneCode('unlink')} />
    </>
  );
}
