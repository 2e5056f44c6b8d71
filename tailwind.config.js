const palette = require('./assets/palette.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.{ts,tsx}', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      // Tailwind's base styles colour placeholders gray-400, which is too faint in sunlight.
      colors: { ...palette, gray: { 400: palette.slate } },
      fontFamily: { body: 'NunitoMedium', strong: 'NunitoExtraBold' },
    },
  },
};
