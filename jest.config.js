const expoPreset = require('jest-expo/ios/jest-preset');

const SCRIPT_PATTERN = '\\.[jt]sx?$';
const [babelJestPath, babelOptions] = expoPreset.transform[SCRIPT_PATTERN];

// Packages that ship only ES modules.
const esModulePackages = ['fast-check', 'pure-rand', 'uuid', 'memoize-one', '@formatjs'];
const reactNativePackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@legendapp',
  'standard-navigation',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
};
const pathAliases = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      transform: { [SCRIPT_PATTERN]: [babelJestPath, babelOptions] },
      transformIgnorePatterns: [`/node_modules/(?!(expo/virtual|${esModulePackages.join('|')}))`],
      moduleNameMapper: pathAliases,
    },
    {
      ...sharedOptions,
      displayName: 'screens',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.tsx'],
      // Metro enables React Compiler through Babel's caller; this tests the code that ships.
      transform: {
        [SCRIPT_PATTERN]: [
          babelJestPath,
          { ...babelOptions, caller: { ...babelOptions.caller, supportsReactCompiler: true } },
        ],
      },
      transformIgnorePatterns: [
        `/node_modules/(?!(${[...reactNativePackages, ...esModulePackages].join('|')}))`,
      ],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/setupScreens.ts'],
      moduleNameMapper: pathAliases,
    },
  ],
};
