const mapKeys = require('lodash/mapKeys');
const mapValues = require('lodash/mapValues');

const { darkColors, lightColors } = require('./src/styles/colors');

const getVariableName = (colorName) => `--color-${colorName}`;
const createVariables = (colors) => mapKeys(colors, (value, name) => getVariableName(name));

function addColorVariables({ addBase }) {
  addBase({
    ':root': createVariables(lightColors),
    '@media (prefers-color-scheme: dark)': { ':root': createVariables(darkColors) },
  });
}

module.exports = {
  content: [`${__dirname}/App.jsx`, `${__dirname}/src/**/*.{js,jsx}`],
  presets: [require('nativewind/preset')],
  plugins: [addColorVariables],
  theme: {
    // Each weight of a runtime-loaded font is its own family, so font-* classes select families.
    fontWeight: {},
    extend: {
      colors: mapValues(lightColors, (value, name) => `var(${getVariableName(name)})`),
      fontFamily: {
        regular: ['Inter_400Regular'],
        semibold: ['Inter_600SemiBold'],
        bold: ['Inter_700Bold'],
      },
      fontSize: {
        display: ['30px', '36px'],
        title: ['22px', '28px'],
        heading: ['18px', '24px'],
        control: ['16px', '22px'],
        // No line height: iOS misaligns the text of a single-line TextInput that has one.
        input: '16px',
        body: ['15px', '21px'],
        label: ['14px', '20px'],
        caption: ['13px', '18px'],
        pill: ['12px', '16px'],
        tab: ['11px', '14px'],
      },
      borderRadius: { control: '12px', card: '16px', sheet: '24px' },
      spacing: { target: '44px', control: '50px' },
    },
  },
};
