const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

/** Plain TypeScript on Node, without React Native's slow transforms. */
const onNode = {
  moduleNameMapper,
  testEnvironment: '<rootDir>/test/support/nativeEnvironment.js',
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
};

module.exports = {
  testTimeout: 240_000,
  projects: [
    {
      ...onNode,
      displayName: 'logic',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['/test/phone/'],
    },
    { ...onNode, displayName: 'phone', testMatch: ['<rootDir>/test/phone/*.test.ts'] },
    {
      displayName: 'screens',
      // The preset would pick uuid's ES module, which Jest cannot load.
      moduleNameMapper: { ...moduleNameMapper, '^uuid$': require.resolve('uuid') },
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/screens/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/screens/setUp.js'],
    },
  ],
};
