const { PALETTES } = require('./constants/colors');
const { FONT_FAMILIES, TYPE_SCALE } = require('./constants/typography');

const mapValues = (source, convert) =>
  Object.fromEntries(Object.entries(source).map(([name, value]) => [name, convert(value, name)]));

module.exports = {
  content: ['./{app,common,features}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a font file of its own, so `font-bold` picks a family.
  corePlugins: { fontWeight: false },
  theme: {
    fontFamily: mapValues(FONT_FAMILIES, (family) => [family, 'system-ui', 'sans-serif']),
    extend: {
      colors: mapValues(PALETTES.light, (_value, name) => `var(--${name})`),
      fontSize: mapValues(TYPE_SCALE, ({ size, line }) => [`${size}px`, `${line}px`]),
    },
  },
};
