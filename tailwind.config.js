const { fontFamilies } = require('./lib/theme/fonts');
const { palettes } = require('./lib/theme/palette');

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the preview in dev/ is a second project root that shares this file.
  content: [`${__dirname}/{app,components}/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // `font-bold` selects a font family, so it must not also set a weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--${name})`])),
    },
    fontFamily: fontFamilies,
    fontSize: {
      xs: ['12px', '16px'],
      sm: ['14px', '19px'],
      base: ['16px', '22px'],
      lg: ['17px', '23px'],
      xl: ['19px', '25px'],
      '2xl': ['22px', '28px'],
      '3xl': ['26px', '32px'],
    },
    extend: {
      borderRadius: { xl: '14px', '2xl': '18px', '3xl': '28px' },
    },
  },
};
