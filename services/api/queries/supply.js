import { limit, orderBy, where } from 'firebase/firestore';

import { addDaysToDate, getCoastInstant } from '../../../functions/domain/coastTime';

export const SUPPLY_QUERIES = {
  listSpots: () => ({ collectionName: 'spots' }),

  listListings: ({ spotCode }) => ({ collectionName: 'listings', constraints: [where('spotCode', '==', spotCode)] }),

  getListing: ({ providerId, spotCode }) => ({ collectionName: 'listings', documentId: `${providerId}_${spotCode}` }),

  getProvider: ({ providerId }) => ({ collectionName: 'providers', documentId: providerId }),

  getOffer: ({ offerId }) => ({ collectionName: 'offers', documentId: offerId }),

  listActiveOffers: ({ providerId }) => ({
    collectionName: 'offers',
    constraints: [where('providerId', '==', providerId), where('active', '==', true)],
  }),

  listInactiveOffers: ({ providerId }) => ({
    collectionName: 'offers',
    constraints: [where('providerId', '==', providerId), where('active', '==', false), orderBy('title')],
    pageSize: 10,
  }),

  listSlots: ({ providerId, fromDate, toDate, maxCount }) => ({
    collectionName: 'slots',
    constraints: [
      where('providerId', '==', providerId),
      where('start', '>=', getCoastInstant(fromDate)),
      where('start', '<', getCoastInstant(addDaysToDate(toDate, 1))),
      orderBy('start'),
      ...(maxCount ? [limit(maxCount)] : []),
    ],
  }),

  listReviews: ({ providerId }) => ({
    collectionName: 'reviews',
    constraints: [where('providerId', '==', providerId), orderBy('createdAt', 'desc')],
    pageSize: 10,
  }),
};
