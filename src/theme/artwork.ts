export type GradientColors = readonly [string, string, ...string[]];

export const HERO_GRADIENT: GradientColors = ['#3F35A8', '#7145F0', '#9468F5'];
/** Omits the hero's lightest stop, so that white text keeps a contrast of 4.5:1. */
export const CARD_GRADIENT: GradientColors = ['#3F35A8', '#7145F0'];

export const AVATAR_GRADIENTS: [GradientColors, ...GradientColors[]] = [
  ['#7F56F5', '#5230C4'],
  ['#C93F80', '#8E2459'],
  ['#1F8476', '#125E55'],
  ['#BA5C1B', '#873F0E'],
  ['#3573DA', '#2049A5'],
];

export const ILLUSTRATION_COLORS = {
  hero: {
    facade: '#1B1245',
    window: '#37277F',
    wing: '#41288F',
    wingWindow: '#37237D',
    door: '#B59CFF',
    moon: '#E0D6FF',
  },
  dark: {
    facade: '#2B2350',
    window: '#473A86',
    wing: '#211C3B',
    wingWindow: '#3A306E',
    door: '#B59CFF',
    moon: '#D5D0E8',
  },
  light: {
    facade: '#4A34B0',
    window: '#6F55DB',
    wing: '#D9CEFB',
    wingWindow: '#BBA8F7',
    door: '#CDBDFF',
    moon: '#CDBDFF',
  },
};
