import { hex as getContrastRatio } from 'wcag-contrast';
import { AVATAR_GRADIENTS, CARD_GRADIENT } from '../artwork';
import palettes from '../palettes.json';

const SURFACES = ['background', 'card', 'input', 'primary-container'] as const;
const TEXT_COLORS = [
  'foreground',
  'foreground-secondary',
  'foreground-tertiary',
  'link',
  'error',
  'success',
] as const;
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface] as const)),
  ['on-primary', 'primary'],
  ['on-accent', 'accent'],
  ['error', 'error-container'],
] as const;

describe.each([
  ['dark', 4.5],
  ['light', 4.5],
  ['dark-high-contrast', 7],
  ['light-high-contrast', 7],
] as const)('the %s palette', (name, minimumRatio) => {
  const colors = { ...palettes.shared, ...palettes[name] };

  it(`gives each text color a contrast of at least ${minimumRatio} on each surface`, () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, surface]) => getContrastRatio(colors[text], colors[surface]) < minimumRatio,
    );

    expect(failingPairs).toEqual([]);
  });

  it('gives outlines a contrast of at least 3 on a card', () => {
    expect(getContrastRatio(colors.outline, colors.card)).toBeGreaterThanOrEqual(3);
  });
});

it.each([...CARD_GRADIENT, ...AVATAR_GRADIENTS.flat()])(
  'gives text a contrast of at least 4.5 on the gradient stop %s',
  (color) => {
    expect(getContrastRatio(palettes.shared['on-primary'], color)).toBeGreaterThanOrEqual(4.5);
  },
);
