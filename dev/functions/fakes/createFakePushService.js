export function createFakePushService() {
  const pushes = [];
  return {
    async send(userId, title, body, data) {
      pushes.push({ userId, title, body, data });
    },
    listPushes: () => pushes,
  };
}
