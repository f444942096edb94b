/** Packages that ship only ES modules or React Native source, and so go through Babel. */
const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify',
  'react-redux',
  '@reduxjs',
  'immer',
];

function phone(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  // Without this, tests would skip the React Compiler that the app is built with.
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  // Jest has no `import()`, with which the app loads its heavier parts.
  const plugins = ['@babel/plugin-transform-dynamic-import'];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: __dirname,
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', { caller, plugins, configFile: require.resolve('./babel.config.js') }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  };
}

module.exports = { projects: [phone('ios'), phone('android')], testTimeout: 120_000 };
