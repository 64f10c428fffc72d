import { orderBy, where } from 'firebase/firestore';

const PROVIDER_PAGE_SIZE = 20;

export const VERIFICATION_QUERIES = {
  /** Replacement and MAX_OTHER_DOCUMENTS bound the number of documents. */
  listDocuments: ({ providerId }) => ({
    collectionName: 'documents',
    constraints: [where('providerId', '==', providerId)],
  }),

  listReviewQueue: () => ({
    collectionName: 'providers',
    constraints: [where('reviewRequestedAt', '!=', null), orderBy('reviewRequestedAt')],
    pageSize: PROVIDER_PAGE_SIZE,
  }),

  listProvidersByStatus: ({ verificationStatus }) => ({
    collectionName: 'providers',
    constraints: [where('verificationStatus', '==', verificationStatus), orderBy('displayName')],
    pageSize: PROVIDER_PAGE_SIZE,
  }),

  listAuditEntries: ({ providerId }) => ({
    collectionName: 'auditLog',
    constraints: [where('providerId', '==', providerId), orderBy('createdAt', 'desc')],
    pageSize: 10,
  }),
};
