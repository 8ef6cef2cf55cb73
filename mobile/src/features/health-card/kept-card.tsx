import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { useServices } from '@/device/services';
import { useRelative } from '@/features/relatives/current-relative';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Text } from '@/ui/text';
import { radius } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useFormat } from '@/ui/use-format';

import type { CardPhoto } from './card-records';
import { useDeleteCardPhoto } from './queries';

export function KeptCard({ photo, onReplace }: { photo: CardPhoto; onReplace: () => void }) {
  const { t } = useLingui();
  const router = useRouter();
  const { cardPhotos } = useServices();
  const name = useRelative().displayName;
  const date = useFormat().date(photo.takenAt);
  const deletion = useDeleteCardPhoto(photo);
  const [isAsking, setIsAsking] = useState(false);
  const viewLarge = () => router.push('/health-card/photo');

  return (
    <>
      <Touchable role="button" aria-label={t`${name}'s health card`} onPress={viewLarge}>
        <Image source={{ uri: cardPhotos.uri(photo.fileName) }} style={styles.photo} />
      </Touchable>
      <Text variant="detail" tone="quiet" center>
        {t`${name}'s card, photographed on ${date}`}
      </Text>
      <Button icon={Maximize} label={t`View large`} onPress={viewLarge} />
      <Button variant="secondary" icon={Camera} label={t`Replace photo`} onPress={onReplace} />
      <Button variant="quietDanger" label={t`Delete photo`} onPress={() => setIsAsking(true)} />
      <ConfirmSheet
        visible={isAsking}
        title={t`Delete this photo?`}
        text={t`This phone has the only copy.`}
        confirmLabel={t`Delete`}
        busy={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.card },
});
