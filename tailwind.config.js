const { mapValues } = require('es-toolkit');

const { COLORS, GUTTER, RADII } = require('./constants/tokens.ts');

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the dev entries load this file from their own directories.
  content: [`${__dirname}/{app,components}/**/*.{ts,tsx}`],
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
