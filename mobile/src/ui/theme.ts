import { useColorScheme, type TextStyle } from 'react-native';

const light = {
  paper: '#FAF7F0',
  surface: '#FFFFFF',
  sunken: '#EFEBE0',
  raised: '#FFFFFF',
  line: '#E4DED0',
  outline: '#7F8B87',
  scrim: '#0B121199',
  ink: '#172422',
  quiet: '#55635F',
  onFill: '#FFFFFF',
  brand: '#0B5750',
  brandSoft: '#DFEEEB',
  success: '#14532D',
  successSoft: '#E1F2E5',
  warning: '#6B4300',
  warningSoft: '#FBEFD3',
  danger: '#8F2410',
  dangerSoft: '#FCE8E2',
  firstSeries: '#0B5750',
  secondSeries: '#6B4AA0',
};

export type Colors = typeof light;

const dark: Colors = {
  paper: '#0F1615',
  surface: '#19221F',
  sunken: '#252F2C',
  raised: '#3A4744',
  line: '#2F3B38',
  outline: '#74837E',
  scrim: '#000000B3',
  ink: '#F1EFE8',
  quiet: '#A6B3AE',
  onFill: '#0A1816',
  brand: '#7FD6C8',
  brandSoft: '#16332F',
  success: '#9BE0AE',
  successSoft: '#163321',
  warning: '#F2CD82',
  warningSoft: '#362A10',
  danger: '#FFB4A1',
  dangerSoft: '#3D1D16',
  firstSeries: '#7FD6C8',
  secondSeries: '#C4A9F2',
};

export type Tone = 'neutral' | 'brand' | 'success' | 'warning' | 'danger';
export type TextTone = 'ink' | 'quiet' | 'onFill' | Exclude<Tone, 'neutral'>;

export const tones = {
  neutral: { text: 'quiet', ground: 'sunken' },
  brand: { text: 'brand', ground: 'brandSoft' },
  success: { text: 'success', ground: 'successSoft' },
  warning: { text: 'warning', ground: 'warningSoft' },
  danger: { text: 'danger', ground: 'dangerSoft' },
} as const satisfies Record<Tone, { text: TextTone; ground: keyof Colors }>;

/** `simpleColors` is the relative's phone, where all text keeps a contrast of 7:1. */
export const themes = {
  light: { scheme: 'light', colors: light, simpleColors: { ...light, quiet: '#3D4A47' } },
  dark: { scheme: 'dark', colors: dark, simpleColors: { ...dark, quiet: '#C5CFCB' } },
} as const;

export function useTheme() {
  return useColorScheme() === 'dark' ? themes.dark : themes.light;
}

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { control: 14, card: 18, sheet: 26, round: 999 };
export const MIN_TARGET = 48;
export const MAX_CONTENT_WIDTH = 640;

export const typeScale = {
  largeTitle: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.3 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 19, lineHeight: 24, fontWeight: '700' },
  figure: { fontSize: 22, lineHeight: 28, fontWeight: '700', fontVariant: ['tabular-nums'] },
  strong: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 24 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 15, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export const simpleTypeScale = {
  huge: { fontSize: 60, lineHeight: 70, fontWeight: '700' },
  name: { fontSize: 48, lineHeight: 56, fontWeight: '700' },
  title: { fontSize: 38, lineHeight: 46, fontWeight: '700' },
  lead: { fontSize: 34, lineHeight: 42 },
  strong: { fontSize: 30, lineHeight: 38, fontWeight: '700' },
  body: { fontSize: 28, lineHeight: 36 },
} satisfies Record<string, TextStyle>;

export const SIMPLE_BUTTON_HEIGHT = 132;
