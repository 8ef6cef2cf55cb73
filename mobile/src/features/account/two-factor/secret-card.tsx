import type { Authenticator } from '@companion/core/two-factor';
import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-qr-code';

import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';

import { CopyButton } from './copy-button';

export function SecretCard({ secret, uri }: Authenticator) {
  const { t } = useLingui();
  const inFours = secret.replace(/.{4}(?!$)/g, '$& ');

  return (
    <Card>
      <Text variant="detail" tone="quiet" center>
        {t`Or use this QR code, or the key below.`}
      </Text>
      <View accessible role="img" aria-label={t`QR code for your authenticator`} style={styles.qr}>
        <QRCode value={uri} size={168} />
      </View>
      <Text variant="strong" center selectable style={styles.secret}>
        {inFours}
      </Text>
      <CopyButton label={t`Copy the key`} text={secret} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Scanners need a white margin, in the dark theme too.
  qr: {
    alignSelf: 'center',
    padding: space.lg,
    borderRadius: radius.control,
    backgroundColor: 'white',
  },
  secret: { alignSelf: 'center', maxWidth: 240, letterSpacing: 1 },
});
