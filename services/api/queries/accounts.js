export const ACCOUNT_QUERIES = {
  getUser: ({ userId }) => ({ collectionName: 'users', documentId: userId }),

  getWaitlistEntry: ({ providerId, riderId }) => ({
    collectionName: 'waitlist',
    documentId: `${providerId}_${riderId}`,
  }),
};
