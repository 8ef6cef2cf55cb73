import { useLingui } from '@lingui/react/macro';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/device/services';
import { Icon } from '@/ui/icon';
import { MIN_TARGET, radius, space, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { SimplePage } from './simple-page';
import { SimpleText } from './simple-text';

/** The words are large already, and must leave the keys their room. */
const MAX_TEXT_SCALE = 1.1;

interface Props {
  title: string;
  onBack: () => void;
  submit: { label: string; onPress: () => void; disabled: boolean; busy?: boolean };
  /** Stands above the button. */
  problem?: ReactNode;
  children: ReactNode;
}

/** A whole screen on which the relative types one thing. */
export function KeypadPage({ title, onBack, submit, problem, children }: Props) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { backButton } = useServices();
  useEffect(() => backButton.onPress(onBack), [backButton, onBack]);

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
      {problem}
      <Touchable
        role="button"
        aria-busy={submit.busy}
        disabled={submit.disabled || submit.busy}
        onPress={submit.onPress}
        style={[styles.submit, { backgroundColor: colors.brand }]}
      >
        <SimpleText variant="strong" tone="onFill" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {submit.label}
        </SimpleText>
      </Touchable>
    </>
  );

  return (
    <SimplePage header={header} button={footer}>
      {children}
      {/* It takes up the slack, so that the keys stay put when a message comes or goes. */}
      <View style={styles.slack} />
    </SimplePage>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingTop: space.sm },
  back: { justifyContent: 'center' },
  title: { flex: 1, textAlign: 'left' },
  slack: { flexGrow: 1, marginTop: -space.xl },
  submit: { justifyContent: 'center', minHeight: 72, padding: space.sm, borderRadius: radius.card },
});
