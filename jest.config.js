const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

function createNodeProject(name) {
  return {
    displayName: name,
    testEnvironment: 'node',
    roots: [`<rootDir>/test/${name}`],
    moduleNameMapper,
    transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('domain'),
    createNodeProject('rules'),
    createNodeProject('functions'),
  ],
};
