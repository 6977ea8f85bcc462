const { mapValues } = require('es-toolkit');

const { COLORS, GUTTER, RADII } = require('./constants/tokens.ts');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./app/**/*.tsx', './components/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...COLORS, transparent: 'transparent' },
    extend: {
      borderRadius: mapValues(RADII, (radius) => `${radius}px`),
      spacing: { gutter: `${GUTTER}px` },
    },
  },
};
