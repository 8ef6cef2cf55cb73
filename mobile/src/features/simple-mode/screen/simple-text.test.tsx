import { render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { SimpleText } from './simple-text';

/** How large it is drawn on a phone 320 dp wide whose text size is 200%. */
async function drawnSize(text, variant) {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale: 2 } });
  await render(<SimpleText variant={variant}>{text}</SimpleText>);
  const { style, maxFontSizeMultiplier } = screen.getByText(text).props;
  return Math.round(StyleSheet.flatten(style).fontSize * Math.min(2, maxFontSizeMultiplier));
}

test('short words grow as far as the page allows', async () => {
  expect(await drawnSize('850 mg', 'body')).toBe(34);
});

test('a long word stops growing where it fills the line', async () => {
  expect(await drawnSize('Levotiroxina 50', 'name')).toBe(41);
});

test('no word, however long, is set below 28 pt', async () => {
  expect(await drawnSize('Olmesartán/hidroclorotiazida', 'name')).toBe(28);
});
