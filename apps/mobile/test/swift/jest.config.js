const [logicProject] = require('../../../../jest.config').projects;

module.exports = {
  ...logicProject,
  displayName: 'swift',
  rootDir: '../../../..',
  testMatch: ['**/test/swift/*.spec.ts'],
  testTimeout: 120_000,
};
