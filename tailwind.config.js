const { fonts, palette, radii, SCREEN_GUTTER } = require('./src/theme/tokens');

module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}', '!./src/store/**'],
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: palette,
      fontFamily: fonts,
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
      ),
      spacing: { gutter: `${SCREEN_GUTTER}px` },
    },
  },
};
