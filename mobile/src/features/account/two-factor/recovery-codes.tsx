import { useLingui } from '@lingui/react/macro';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet } from 'react-native';

import { useServices } from '@/device/services';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Card } from '@/ui/card';
import { Wrap } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { CopyButton } from './copy-button';

export function RecoveryCodes({ codes, onSaved }: { codes: string[]; onSaved: () => void }) {
  const { t } = useLingui();
  const { sharing } = useServices();
  const list = [t`Care Companion recovery codes`, ...codes].join('\n');

  return (
    <Screen
      title={t`Recovery codes`}
      footer={<Button label={t`I have saved them`} onPress={onSaved} />}
    >
      <Banner
        tone="warning"
        title={t`Save these now`}
        text={t`They are shown only this once. If you lose your authenticator, each lets you sign in one time. Keep them somewhere other than this phone.`}
      />
      <Card>
        <Wrap gap="md">
          {codes.map((code) => (
            <Text key={code} variant="strong" center selectable style={styles.code}>
              {code}
            </Text>
          ))}
        </Wrap>
      </Card>
      <ButtonRow>
        <CopyButton label={t`Copy`} text={list} />
        <Button
          variant="secondary"
          icon={Share}
          label={t`Save or print`}
          onPress={() => sharing.shareText(list)}
        />
      </ButtonRow>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { flexGrow: 1, minWidth: '47%', fontVariant: ['tabular-nums'] },
});
