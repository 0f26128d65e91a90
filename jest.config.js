// Learners are in Japan, where the UTC date is the previous day until 09:00.
process.env.TZ = 'Asia/Tokyo';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

module.exports = {
  testTimeout: 120_000,
  projects: [
    ...['android', 'ios'].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      setupFiles: ['<rootDir>/tests/support/mock-native-modules.ts'],
      moduleNameMapper,
      testMatch: ['<rootDir>/{src,tests/acceptance,tests/screens,tests/storage}/**/*.test.{ts,tsx}'],
    })),
    { displayName: 'content', moduleNameMapper, testMatch: ['<rootDir>/tests/content/*.test.ts'] },
  ],
};
