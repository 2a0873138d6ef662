const { borderRadius, spacing } = require('tailwindcss/defaultTheme');

const { PALETTES } = require('./constants/colors');
const { FONT_FAMILIES, REM, TYPE_SCALE } = require('./constants/typography');

const mapValues = (source, convert) =>
  Object.fromEntries(Object.entries(source).map(([name, value]) => [name, convert(value, name)]));

const inPixels = (length) => (length.endsWith('rem') ? `${parseFloat(length) * REM}px` : length);

module.exports = {
  content: ['./{app,common,features}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a font file of its own, so `font-bold` picks a family.
  corePlugins: { fontWeight: false },
  // Otherwise every element declares fifty variables, which the browser works through at each restyle.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    fontFamily: mapValues(FONT_FAMILIES, (family) => [family, 'system-ui', 'sans-serif']),
    // As on a phone, the reader's text size changes the text and not the room around it.
    spacing: mapValues(spacing, inPixels),
    borderRadius: mapValues(borderRadius, inPixels),
    extend: {
      colors: mapValues(PALETTES.light, (_value, name) => `var(--${name})`),
      fontSize: mapValues(TYPE_SCALE, ({ size, line }) => [`${size / REM}rem`, `${line / REM}rem`]),
    },
  },
};
