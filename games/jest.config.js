module.exports = {
  displayName: 'games',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  transform: {
    '\\.ts$': ['babel-jest', { configFile: false, presets: ['module:@react-native/babel-preset'] }],
  },
};
