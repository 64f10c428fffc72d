// Fault tests log expected errors; a test that cares asserts on the mock.
jest.mock('firebase-functions/logger');

// The Admin SDK captures a stack trace for every request, which is slow with Jest's limit of 100 frames.
Error.stackTraceLimit = 10;
