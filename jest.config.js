// Learners are in Japan, where the UTC date is the previous day until 09:00.
process.env.TZ = 'Asia/Tokyo';

const createProject = (displayName, platform, testMatch) => ({
  displayName,
  preset: `jest-expo/${platform}`,
  setupFiles: ['<rootDir>/tests/support/mock-native-modules.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  testMatch,
});

const appTests = ['<rootDir>/{src,dev,tests/acceptance,tests/screens,tests/storage}/**/*.test.{ts,tsx}'];

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('android', 'android', appTests),
    createProject('ios', 'ios', appTests),
    createProject('content', 'android', ['<rootDir>/tests/content/*.test.ts']),
  ],
};
