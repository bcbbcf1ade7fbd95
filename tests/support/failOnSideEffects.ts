import { format } from 'node:util';

// Fails any test that logs an error or a warning, or uses a network API, even when the app catches the exception.
// A test that expects a message replaces the method: jest.spyOn(console, 'error').mockImplementation().

const CONSOLE_METHODS = ['error', 'warn'] as const;
const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket'] as const;

const violations: string[] = [];

beforeEach(() => {
  for (const method of CONSOLE_METHODS) {
    console[method] = (...parameters) => {
      violations.push(new Error(`console.${method}: ${format(...parameters)}`).stack ?? method);
    };
  }
});

for (const apiName of NETWORK_APIS) {
  Object.defineProperty(globalThis, apiName, {
    configurable: true,
    writable: true,
    value: function rejectNetworkUse() {
      const message = `${apiName} was called, expected no network use`;
      violations.push(message);
      throw new Error(message);
    },
  });
}

afterEach(() => {
  const messages = violations.splice(0);
  if (messages.length > 0) {
    throw new Error(`${messages.length} unexpected side effects. The first:\n${messages[0]}`);
  }
});
