export const BOOKING_QUERIES = {
  getBooking: ({ bookingId }) => ({ collectionName: 'bookings', documentId: bookingId }),

  getRescheduleRequest: ({ rescheduleRequestId }) => ({
    collectionName: 'rescheduleRequests',
    documentId: rescheduleRequestId,
  }),
};
