const { format } = require('node:util');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A console error or warning, such as a missing act(), fails the test that logs it.
const consoleMessages = [];

for (const level of ['error', 'warn']) {
  console[level] = (...values) => consoleMessages.push(format(...values));
}

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(
      `Unexpected console output:\n${consoleMessages.splice(0).join('\n')}`,
    );
  }
});
