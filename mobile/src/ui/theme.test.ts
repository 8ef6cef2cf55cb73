import { hex as contrast } from 'wcag-contrast';
import { SIMPLE_BUTTON_HEIGHT, simpleTypeScale, themes, tones } from './theme';

const pairs = (texts, grounds) =>
  texts.flatMap((text) => grounds.map((ground) => ({ text, ground })));

const accents = ['brand', 'success', 'warning', 'danger'];
const tints = Object.values(tones).map(({ ground }) => ground);

const textPairs = [
  ...pairs(['ink', 'quiet'], ['paper', 'surface', ...tints]),
  ...pairs(accents, ['paper', 'surface']),
  ...accents.map((accent) => tones[accent]),
  ...pairs(['onFill'], ['brand', 'danger', 'ink']),
];

describe.each([themes.light, themes.dark])('the $scheme theme', ({ colors, simpleColors }) => {
  test.each([...textPairs, { text: 'brand', ground: 'raised' }])(
    '$text on $ground has a contrast of 4.5',
    ({ text, ground }) => {
      expect(contrast(colors[text], colors[ground])).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(textPairs)(
    "$text on $ground has a contrast of 7 on the relative's phone",
    ({ text, ground }) => {
      expect(contrast(simpleColors[text], simpleColors[ground])).toBeGreaterThanOrEqual(7);
    },
  );

  test.each(pairs(['outline', 'firstSeries', 'secondSeries'], ['paper', 'surface']))(
    'a line of $text on $ground has a contrast of 3',
    ({ text, ground }) => {
      expect(contrast(colors[text], colors[ground])).toBeGreaterThanOrEqual(3);
    },
  );
});

test.each(Object.entries(simpleTypeScale))(
  "%s text on the relative's phone is 28 pt or more",
  (_name, { fontSize }) => {
    expect(fontSize).toBeGreaterThanOrEqual(28);
  },
);

test("the relative's button is 126 dp tall or more", () => {
  expect(SIMPLE_BUTTON_HEIGHT).toBeGreaterThanOrEqual(126);
});
