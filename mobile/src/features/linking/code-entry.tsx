import { CODE_ALPHABET, CODE_LENGTH } from '@companion/core/link-codes';
import { useLingui } from '@lingui/react/macro';
import type { UseMutationResult } from '@tanstack/react-query';
import { View } from 'react-native';

import { hasCode } from '@/api/api-error';
import { useServices } from '@/device/services';
import { KeypadPage } from '@/features/simple-mode/screen/keypad-page';
import { SimpleText } from '@/features/simple-mode/screen/simple-text';
import { Keypad } from '@/ui/keypad';
import { space } from '@/ui/theme';
import { useAnnouncement } from '@/ui/use-announcement';
import { useErrorText } from '@/ui/use-error-text';

import { TypedCode } from './typed-code';

interface Props {
  title: string;
  submitLabel: string;
  code: string;
  onChange: (code: string) => void;
  redeem: UseMutationResult<void, Error, string>;
  onBack: () => void;
}

/** A whole screen on which the relative types a code. */
export function CodeEntry({ title, submitLabel, code, onChange, redeem, onBack }: Props) {
  const { t } = useLingui();
  const { haptics } = useServices();

  function type(typed: string) {
    if (redeem.isPending || typed.length > CODE_LENGTH) return;
    redeem.reset();
    onChange(typed);
  }

  function onError(error: Error) {
    haptics.error();
    if (isSpent(error)) onChange('');
  }

  const submit = {
    label: redeem.isPending ? t`One moment.` : submitLabel,
    disabled: code.length < CODE_LENGTH,
    busy: redeem.isPending,
    onPress: () => redeem.mutate(code, { onError }),
  };

  return (
    <KeypadPage
      title={title}
      onBack={onBack}
      submit={submit}
      problem={redeem.error && <Problem error={redeem.error} />}
    >
      <TypedCode code={code} />
      <Keypad keys={CODE_ALPHABET} columns={6} value={code} onChange={type} />
    </KeypadPage>
  );
}

function Problem({ error }: { error: Error }) {
  const { t } = useLingui();
  const errorText = useErrorText();
  const cause = hasCode(error, 'unreachable') ? t`No connection.` : errorText(error);
  const lines = isSpent(error) ? [cause, t`Ask for a new one.`] : [cause];
  useAnnouncement(lines.join('. '));

  return (
    <View accessible role="alert" style={{ marginBottom: space.sm }}>
      {lines.map((line) => (
        <SimpleText key={line} tone="danger" maxFontSizeMultiplier={1}>
          {line}
        </SimpleText>
      ))}
    </View>
  );
}

/** Whether the code was typed rightly, and still will never work. */
function isSpent(error: Error): boolean {
  return hasCode(error, 'code_expired') || hasCode(error, 'code_used');
}
