import { Text as NativeText, type TextProps } from 'react-native';
import { typeScale, useTheme, type TextTone } from './theme';

type Variant = keyof typeof typeScale;
type Props = TextProps & { variant?: Variant; tone?: TextTone; center?: boolean };

// iOS scales text up to 3.6 times, at which one word of a heading is wider than the screen.
const MAX_HEADING_SCALES: Partial<Record<Variant, number>> = {
  largeTitle: 1.4,
  title: 1.7,
  heading: 1.85,
};

export function Text({ variant = 'body', tone = 'ink', center, style, ...props }: Props) {
  const { colors } = useTheme();
  const isHeading = variant in MAX_HEADING_SCALES;

  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_HEADING_SCALES[variant]}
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
