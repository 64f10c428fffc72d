// Fault tests log expected errors; a test that cares asserts on the mock.
jest.mock('firebase-functions/logger');
