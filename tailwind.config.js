const path = require('node:path');
const palettes = require('./src/theme/palettes.json');

const colorNames = Object.keys({ ...palettes.shared, ...palettes.dark });

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['app', 'src'].map((directory) => path.join(__dirname, directory, '**/*.tsx')),
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorNames.map((name) => [name, `var(--color-${name})`])),
    },
    extend: {
      borderRadius: { sheet: '28px', card: '24px', bubble: '20px', field: '16px' },
      spacing: { control: '54px', 'icon-button': '46px' },
    },
  },
};
