import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { CodeEntry } from './code-entry';
import { useRedeemLinkCode } from './redeem';
import { useSharedCode } from './use-shared-code';

/** A shared link fills the code in, but only a press links the phone. */
export function EnterCodeScreen() {
  const sharedCode = useSharedCode();
  return <EnterCode key={sharedCode} sharedCode={sharedCode} />;
}

function EnterCode({ sharedCode }: { sharedCode: string }) {
  const { t } = useLingui();
  const router = useRouter();
  const [code, setCode] = useState(sharedCode);

  return (
    <CodeEntry
      title={t`Enter code`}
      submitLabel={t`Continue`}
      code={code}
      onChange={setCode}
      redeem={useRedeemLinkCode()}
      onBack={() => router.dismissTo('/start')}
    />
  );
}
