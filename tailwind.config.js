const {kebabCase, mapValues} = require('es-toolkit');
const {COLORS} = require('./src/theme/colors');
const {FONT_FAMILIES} = require('./src/theme/fontFamilies');

// The Palette block sets these variables, so a subtree can use another colour scheme.
const colors = Object.fromEntries(
  Object.keys(COLORS.light)
    .map(kebabCase)
    .map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {relative: true, files: ['./src/**/*.{ts,tsx}', './dev/{web,phone}/**/*.tsx']},
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // React Native has no default styles to reset.
  corePlugins: {preflight: false},
  theme: {
    colors: {...colors, transparent: 'transparent'},
    // Android cannot select a weight of a bundled font, so `font-bold` selects a family instead.
    fontFamily: mapValues(FONT_FAMILIES, (family) => [family]),
    fontWeight: {},
    extend: {borderRadius: {card: '18px', button: '16px', input: '14px'}},
  },
};
