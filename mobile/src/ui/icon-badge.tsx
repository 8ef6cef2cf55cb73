import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from './icon';
import { tones, useTheme, type Tone } from './theme';

type Props = { icon: LucideIcon; tone?: Tone; size?: number };

export function IconBadge({ icon, tone = 'brand', size = 40 }: Props) {
  const { colors } = useTheme();

  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[tones[tone].ground],
      }}
    >
      <Icon icon={icon} tone={tones[tone].text} size={size / 2} />
    </View>
  );
}
