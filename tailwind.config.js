/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.{ts,tsx}', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: require('./assets/palette.json'),
      fontFamily: { body: 'NunitoMedium', strong: 'NunitoExtraBold' },
    },
  },
};
