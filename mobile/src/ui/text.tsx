import { Text as NativeText, type TextProps } from 'react-native';
import { typeScale, useTheme, type TextTone } from './theme';

type Variant = keyof typeof typeScale;
type Props = TextProps & { variant?: Variant; tone?: TextTone; center?: boolean };

const HEADINGS: Variant[] = ['largeTitle', 'title', 'heading'];

// iOS scales text up to 3.6 times, at which one word of a heading is wider than the screen.
const MAX_HEADING_SCALE = 2;

export function Text({ variant = 'body', tone = 'ink', center, style, ...props }: Props) {
  const { colors } = useTheme();
  const isHeading = HEADINGS.includes(variant);

  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeading ? MAX_HEADING_SCALE : undefined}
      style={[
        typeScale[variant],
        { color: colors[tone] },
        center && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
