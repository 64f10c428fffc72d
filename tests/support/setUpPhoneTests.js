import { configure } from '@testing-library/react-native';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

configure({ asyncUtilTimeout: 15_000 });

// The emulators close idle sockets while Babel compiles, which fails a request that reuses one.
const fetchWithKeepAlive = globalThis.fetch;
globalThis.fetch = (url, options) =>
  fetchWithKeepAlive(url, { ...options, headers: { ...options?.headers, connection: 'close' } });

// React captures a stack trace for every element, which is slow with Jest's limit of 100 frames.
Error.stackTraceLimit = 10;
