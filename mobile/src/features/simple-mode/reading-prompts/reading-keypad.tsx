import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/device/services';
import { Keypad } from '@/ui/keypad';
import { radius, space, useTheme } from '@/ui/theme';
import { useAnnouncement } from '@/ui/use-announcement';

import { KeypadPage } from '../screen/keypad-page';
import { NotSaved } from '../screen/not-saved';
import { SimpleText } from '../screen/simple-text';
import { useReadingEntry, type ReadingEntryProps } from './use-reading-entry';

type Props = ReadingEntryProps & { hasFailed: boolean; onBack: () => void };

export function ReadingKeypad({ hasFailed, onBack, ...entry }: Props) {
  const { t } = useLingui();
  const { locale } = useServices();
  const { question, typed, refused, type, submit } = useReadingEntry(entry);
  const keys = `123456789${question.hasDecimals ? locale.decimalSeparator : ''}0`;

  return (
    <KeypadPage
      title={t(question.label)}
      onBack={onBack}
      problem={hasFailed && <NotSaved />}
      submit={{ label: question.next ? t`Continue` : t`Save`, onPress: submit, disabled: !typed }}
    >
      <Display typed={typed} refused={refused} />
      <Keypad keys={keys} columns={3} value={typed} onChange={type} />
    </KeypadPage>
  );
}

function Display({ typed, refused }: { typed: string; refused?: string }) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const problem = refused && t`${refused} can't be saved. Check it.`;
  useAnnouncement(problem ?? typed);

  return (
    <View
      style={[styles.display, { backgroundColor: colors[problem ? 'dangerSoft' : 'brandSoft'] }]}
    >
      {problem ? (
        <SimpleText role="alert" tone="danger" maxFontSizeMultiplier={1}>
          {problem}
        </SimpleText>
      ) : (
        <SimpleText variant="huge" maxFontSizeMultiplier={1}>
          {typed || '_'}
        </SimpleText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  display: {
    justifyContent: 'center',
    minHeight: 96,
    padding: space.sm,
    borderRadius: radius.card,
  },
});
