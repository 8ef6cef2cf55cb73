import { Text as NativeText, useWindowDimensions, type TextProps } from 'react-native';

import { MAX_CONTENT_WIDTH, simpleTypeScale, space, useTheme, type TextTone } from '@/ui/theme';

export type SimpleVariant = keyof typeof simpleTypeScale;

type Props = Omit<TextProps, 'children'> & {
  children: string;
  variant?: SimpleVariant;
  tone?: TextTone;
  /** How much of the page's width is taken by padding or an icon beside the text. */
  inset?: number;
};

const SMALLEST = simpleTypeScale.body.fontSize;
/** Larger text in effect narrows the page. Below this, a medicine and its dose no longer fit. */
const NARROWEST_PAGE = 260;
/** A generous average for the system fonts, as a share of the font's size. */
const LETTER_WIDTH = 0.58;

/** Text on the relative's phone. It gives up size, down to 28 pt, rather than split a word. */
export function SimpleText({ variant = 'body', tone = 'ink', inset = 0, style, ...props }: Props) {
  const { simpleColors } = useTheme();
  const pageWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const room = pageWidth - 2 * space.lg - inset;
  const longestWord = Math.max(...props.children.split(' ').map((word) => word.length));
  const largestThatFits = room / (longestWord * LETTER_WIDTH);

  const usual = simpleTypeScale[variant];
  const fontSize = Math.max(SMALLEST, Math.min(usual.fontSize, Math.floor(largestThatFits)));
  const lineHeight = Math.round((usual.lineHeight * fontSize) / usual.fontSize);
  const mostGrowth = Math.min(largestThatFits / fontSize, pageWidth / NARROWEST_PAGE);

  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={Math.max(1, Math.min(mostGrowth, props.maxFontSizeMultiplier ?? 2))}
      style={[
        usual,
        { fontSize, lineHeight, color: simpleColors[tone], textAlign: 'center', maxWidth: '100%' },
        style,
      ]}
    />
  );
}
