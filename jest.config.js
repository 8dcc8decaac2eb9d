// Packages that ship untranspiled code or only ES modules.
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@nandorojo',
  '@react-native',
  '@shopify/flash-list',
  'emoji-regex',
  'expo',
  'phosphor-react-native',
  'react-native',
  'sonner-native',
  'standard-navigation',
  'zeego',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['src', 'test'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      // These two declare a compiled entry point that their packages do not contain.
      '^(react-native-ios-(context-menu|utilities))$': '<rootDir>/node_modules/$1/src',
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a run includes transpiling React Native.
  testTimeout: 60_000,
};
