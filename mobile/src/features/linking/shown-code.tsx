import { spacedCode } from '@companion/core/link-codes';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

import { spellOut } from './spell-out';

/** A code for the caregiver to read out, over a line that says how long it is good for. */
export function ShownCode({ code, children }: { code: string; children: ReactNode }) {
  const { t } = useLingui();
  const characters = spellOut(code);

  return (
    <Card style={styles.card}>
      <Text
        selectable
        center
        tone="brand"
        aria-label={t`Code: ${characters}`}
        maxFontSizeMultiplier={1.6}
        style={styles.code}
      >
        {spacedCode(code)}
      </Text>
      <Text center tone="quiet" style={styles.validity}>
        {children}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.xl },
  code: { fontSize: 38, lineHeight: 46, fontWeight: '700', letterSpacing: 3 },
  validity: { fontVariant: ['tabular-nums'] },
});
