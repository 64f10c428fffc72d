import { AVATAR_COLORS, IMAGE_SCRIM_OPACITY, PALETTES, TICKET_GRADIENT, TONES } from '../../constants/theme';

const TEXT_TOKENS = ['text', 'textMuted', 'primary', 'success', 'warning', 'danger'];
const TOKEN_PAIRS = [
  ...['background', 'surface', 'surfaceMuted'].flatMap((background) => TEXT_TOKENS.map((color) => [color, background])),
  ...Object.values(TONES).map(({ color, background }) => [color, background]),
  ['text', 'surfaceRaised'],
  ['textMuted', 'primarySoft'],
  ['textMuted', 'border'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onInverse', 'inverse'],
  ['onImage', 'scannerBackground'],
];

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const WHITE = parseChannels('#FFFFFF');

test.each(['light', 'dark'])('every text colour of the %s palette has 4.5:1 contrast on its backgrounds', (scheme) => {
  const failingPairs = TOKEN_PAIRS.filter(
    (pair) => getContrastRatio(...pair.map((token) => parseChannels(PALETTES[scheme][token]))) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});

test('white text has 4.5:1 contrast on every avatar and ticket colour', () => {
  const failingColors = [...AVATAR_COLORS, ...TICKET_GRADIENT].filter(
    (color) => getContrastRatio(WHITE, parseChannels(color)) < 4.5,
  );

  expect(failingColors).toEqual([]);
});

test('white text has 4.5:1 contrast on the scrim over a white photo', () => {
  const blendedScrim = parseChannels(PALETTES.light.imageScrim).map((value) => 1 - (1 - value) * IMAGE_SCRIM_OPACITY);

  expect(getContrastRatio(WHITE, blendedScrim)).toBeGreaterThanOrEqual(4.5);
});
