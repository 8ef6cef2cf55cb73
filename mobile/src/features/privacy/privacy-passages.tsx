import { PRIVACY_TEXT, type PrivacyTopic } from '@companion/core/consent-text';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Bug from 'lucide-react-native/icons/bug';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Eraser from 'lucide-react-native/icons/eraser';
import Hand from 'lucide-react-native/icons/hand';
import Server from 'lucide-react-native/icons/server';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/device/services';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

const ICONS: Record<PrivacyTopic, LucideIcon> = {
  what: ClipboardList,
  where: Server,
  who: Users,
  pushes: Bell,
  never: Ban,
  control: Hand,
  account: User,
  crashes: Bug,
  afterDeleting: Eraser,
};

export function PrivacyPassages({ topics }: { topics: readonly PrivacyTopic[] }) {
  const passages = PRIVACY_TEXT[useServices().locale.language];

  return (
    <Card style={styles.card}>
      {topics.map((topic) => (
        <Column key={topic} gap="xs">
          <View style={styles.heading}>
            <Icon icon={ICONS[topic]} tone="brand" />
            <Text role="heading" variant="strong" style={styles.title}>
              {passages[topic].title}
            </Text>
          </View>
          <Text tone="quiet">{passages[topic].text}</Text>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
