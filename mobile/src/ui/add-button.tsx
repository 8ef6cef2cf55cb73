import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space, useTheme } from './theme';
import { Touchable } from './touchable';
import { useIsCramped } from './use-is-cramped';

const SIZE = 56;

/** What a page leaves free at its end, so that its last row can scroll clear of the button. */
export const ROOM_FOR_ADD_BUTTON = SIZE + space.lg;

export type AddAction = { label: string; onPress: () => unknown };

/** Floats in the corner of a tab, where a thumb reaches it however far the list has scrolled. */
export function AddButton({ label, onPress }: AddAction) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const isCramped = useIsCramped();

  return (
    <Touchable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.brand }]}
    >
      <Icon icon={Plus} tone="onFill" size={22} />
      {!isCramped && <Text variant="strong" tone="onFill" style={styles.label}>{t`Add`}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    boxShadow: '0 4px 14px #00000040',
  },
  label: { paddingLeft: space.sm, paddingRight: space.xs },
});
