import { CODE_ALPHABET, CODE_LENGTH } from '@companion/core/link-codes';
import { useLingui } from '@lingui/react/macro';
import type { UseMutationResult } from '@tanstack/react-query';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet, View } from 'react-native';

import { hasCode } from '@/api/api-error';
import { useServices } from '@/device/services';
import { SimplePage } from '@/features/simple-mode/screen/simple-page';
import { SimpleText } from '@/features/simple-mode/screen/simple-text';
import { Icon } from '@/ui/icon';
import { Keypad } from '@/ui/keypad';
import { MIN_TARGET, radius, space, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useAnnouncement } from '@/ui/use-announcement';
import { useErrorText } from '@/ui/use-error-text';

import { TypedCode } from './typed-code';

/** The words are large already, and must leave the keys their room. */
const MAX_TEXT_SCALE = 1.1;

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
  const { colors } = useTheme();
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

  const header = (
    <View style={styles.header}>
      <Touchable role="button" aria-label={t`Back`} onPress={onBack} style={styles.back}>
        <Icon icon={ArrowLeft} tone="brand" size={32} />
      </Touchable>
      <SimpleText
        role="heading"
        variant="strong"
        inset={MIN_TARGET}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={styles.title}
      >
        {title}
      </SimpleText>
    </View>
  );
  const footer = (
    <>
      {redeem.error && <Problem error={redeem.error} />}
      <Touchable
        role="button"
        aria-busy={redeem.isPending}
        disabled={code.length < CODE_LENGTH || redeem.isPending}
        onPress={() => redeem.mutate(code, { onError })}
        style={[styles.submit, { backgroundColor: colors.brand }]}
      >
        <SimpleText variant="strong" tone="onFill" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {redeem.isPending ? t`One moment.` : submitLabel}
        </SimpleText>
      </Touchable>
    </>
  );

  return (
    <SimplePage header={header} button={footer}>
      <TypedCode code={code} />
      <Keypad keys={CODE_ALPHABET} columns={6} value={code} onChange={type} />
      {/* It takes up the slack, so that the keys stay put when a message comes or goes. */}
      <View style={styles.slack} />
    </SimplePage>
  );
}

function Problem({ error }: { error: Error }) {
  const { t } = useLingui();
  const errorText = useErrorText();
  const cause = hasCode(error, 'unreachable') ? t`No connection.` : errorText(error);
  const lines = isSpent(error) ? [cause, t`Ask for a new one.`] : [cause];
  useAnnouncement(lines.join('. '));

  return (
    <View accessible role="alert" style={styles.problem}>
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

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingTop: space.sm },
  back: { justifyContent: 'center' },
  title: { flex: 1, textAlign: 'left' },
  slack: { flexGrow: 1, marginTop: -space.xl },
  problem: { marginBottom: space.sm },
  submit: { justifyContent: 'center', minHeight: 72, padding: space.sm, borderRadius: radius.card },
});
