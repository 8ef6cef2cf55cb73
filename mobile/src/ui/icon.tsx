import type { LucideIcon } from 'lucide-react-native';
import { useWindowDimensions, View } from 'react-native';
import { useTheme, type TextTone } from './theme';

const MAX_SCALE = 1.5;

type Props = { icon: LucideIcon; tone?: TextTone; size?: number };

/** Decoration beside words: it grows with the text and screen readers pass over it. */
export function Icon({ icon: Glyph, tone = 'ink', size = 20 }: Props) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();

  return (
    <View aria-hidden>
      <Glyph aria-hidden color={colors[tone]} size={size * Math.min(fontScale, MAX_SCALE)} />
    </View>
  );
}
