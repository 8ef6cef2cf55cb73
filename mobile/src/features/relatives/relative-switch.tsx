import { useLingui } from '@lingui/react/macro';
import { useRouter, type Href } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { radius, space, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { useChooseRelative, useRelative } from './current-relative';
import { useRelatives } from './queries';

export function RelativeSwitch() {
  const { t } = useLingui();
  const { colors } = useTheme();
  const name = useRelative().displayName;
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  return (
    <>
      <Touchable
        role="button"
        aria-label={t`${name}, switch relative`}
        onPress={() => setIsOpen(true)}
        style={[styles.pill, { backgroundColor: colors.brandSoft }]}
      >
        <Text variant="strong" tone="brand" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Icon icon={ChevronDown} tone="brand" />
      </Touchable>
      <Sheet visible={isOpen} title={t`People you look after`} onClose={close}>
        <Choices onChosen={close} />
      </Sheet>
    </>
  );
}

function Choices({ onChosen }: { onChosen: () => void }) {
  const { t } = useLingui();
  const router = useRouter();
  const current = useRelative();
  const relatives = useRelatives().data;
  const chooseRelative = useChooseRelative();

  function choose(relativeId: string) {
    onChosen();
    chooseRelative(relativeId);
  }

  function open(href: Href) {
    onChosen();
    router.push(href);
  }

  return (
    <>
      <RowGroup>
        {relatives?.map(({ id, displayName }) => (
          <Row
            key={id}
            title={displayName}
            selected={id === current.id}
            onPress={() => choose(id)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <Row icon={UserPlus} title={t`Add a relative`} onPress={() => open('/relative/new')} />
        <Row icon={Users} title={t`Join with an invitation`} onPress={() => open('/join')} />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingLeft: space.lg,
    paddingRight: space.md,
    borderRadius: radius.round,
  },
  name: { flexShrink: 1 },
});
