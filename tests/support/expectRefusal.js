export function expectRefusal(callPromise, reason, details) {
  return expect(callPromise).rejects.toMatchObject({ details: { reason, ...details } });
}
