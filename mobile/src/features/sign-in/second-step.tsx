import { challengeAnswerSchema, type ChallengeAnswer } from '@companion/core/two-factor';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { hasCode } from '@/api/api-error';
import { useSession } from '@/api/session';
import { AuthenticatorCodeField } from '@/features/account/fields';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form-screen';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { useToast } from '@/ui/toast';
import { useErrorText } from '@/ui/use-error-text';
import { useSchemaForm } from '@/ui/use-schema-form';

import { useSignInCalls } from './queries';

export function SecondStep({ challenge, onExpired }: { challenge: string; onExpired: () => void }) {
  const { t } = useLingui();
  const toast = useToast();
  const errorText = useErrorText();
  const session = useSession();
  const calls = useSignInCalls();
  const form = useSchemaForm(challengeAnswerSchema, { challenge, code: '' });
  const [usesRecoveryCode, setUsesRecoveryCode] = useState(false);

  async function answer(values: ChallengeAnswer) {
    try {
      const { token } = await calls.answerChallenge(values);
      await session.signIn(token);
    } catch (error) {
      if (!hasCode(error, 'challenge_expired')) throw error;
      toast(errorText(error), 'danger');
      onExpired();
    }
  }

  function switchKind() {
    form.reset({ challenge, code: '' });
    setUsesRecoveryCode(!usesRecoveryCode);
  }

  const otherKind = usesRecoveryCode ? t`Use the authenticator app` : t`Use a recovery code`;
  return (
    <FormScreen
      title={t`One more step`}
      form={form}
      submitLabel={t`Continue`}
      onSubmit={answer}
      askBeforeLeaving={false}
      footer={<Button variant="quiet" label={otherKind} onPress={switchKind} />}
    >
      {usesRecoveryCode ? (
        <>
          <Text>{t`Enter one of the recovery codes that you saved. Each works once.`}</Text>
          <TextField
            control={form.control}
            name="code"
            label={t`Recovery code`}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            autoFocus
          />
        </>
      ) : (
        <>
          <Text>{t`Enter the code that your authenticator or password app shows for Care Companion.`}</Text>
          <AuthenticatorCodeField control={form.control} name="code" autoFocus />
        </>
      )}
    </FormScreen>
  );
}
