const [iosProject] = require('./jest.config').projects;

// The fault test needs PostgreSQL and the server's packages, which the app's other tests do not.
module.exports = {
  ...iosProject,
  displayName: 'faults',
  roots: ['<rootDir>/e2e/faults'],
  testMatch: ['<rootDir>/e2e/faults/*.test.ts'],
  clearMocks: false,
  testTimeout: 60_000,
};
