import { format } from 'node:util';

// Errors are collected instead of thrown, because an error boundary would catch an exception.
const consoleError = jest.spyOn(console, 'error').mockImplementation();

afterEach(() => {
  const messages = consoleError.mock.calls.map((parameters) => format(...parameters));
  if (messages.length > 0) throw new Error(`Unexpected console.error:\n${messages.join('\n')}`);
});
