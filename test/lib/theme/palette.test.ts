import { palettes } from '@/lib/theme/palette';

const MIN_TEXT_CONTRAST = 4.5;

const SURFACES_BY_TEXT_COLOR = {
  foreground: ['background', 'card', 'muted', 'segment', 'primary-muted'],
  'muted-foreground': ['background', 'card', 'muted', 'primary-muted'],
  background: ['foreground'],
  primary: ['background', 'card', 'primary-muted'],
  walk: ['background', 'card', 'walk-muted'],
  streak: ['background', 'card', 'streak-muted'],
  destructive: ['background', 'card', 'destructive-muted'],
  'on-fill': [
    'primary-fill',
    'walk-fill',
    'walk-fill-end',
    'neutral-fill',
    'neutral-fill-end',
    'destructive-fill',
    // The pad's caption sits at the end of the gradient.
    'pad-end',
  ],
};

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast formula gives the WCAG reference values', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

test.each(['light', 'dark'])('each %s text colour has 4.5:1 on its surfaces', (colorScheme) => {
  const palette = palettes[colorScheme];

  const pairs = Object.entries(SURFACES_BY_TEXT_COLOR).flatMap(([text, surfaces]) =>
    surfaces.map((surface) => ({
      text,
      surface,
      contrast: getContrast(palette[text], palette[surface]),
    })),
  );

  expect(pairs.filter(({ contrast }) => contrast < MIN_TEXT_CONTRAST)).toEqual([]);
});
