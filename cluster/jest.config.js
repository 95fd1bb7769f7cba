const { projects } = require('../jest.config');

module.exports = {
    ...projects.find(({ displayName }) => displayName === 'integration'),
    displayName: 'cluster',
    rootDir: '..',
    testMatch: ['<rootDir>/cluster/*.test.ts'],
    testTimeout: 180_000,
    maxWorkers: 2,
    verbose: true,
};
