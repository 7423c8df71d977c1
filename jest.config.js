module.exports = {
  testTimeout: 60000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setup.js'],
    moduleNameMapper: {
      // The same icons as CommonJS; the preset does not transform .mjs.
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  })),
};
