const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phone-setup.ts'],
  moduleNameMapper,
});

module.exports = {
  testTimeout: 180000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{engine,lib,stores,constants}/**/*.test.ts'],
      moduleNameMapper,
    },
    phone('ios'),
    phone('android'),
  ],
};
