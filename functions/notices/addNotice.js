import { NOTICE_PARAMS } from '../domain/notices.js';

/**
 * Adds a notice to `writer`, a transaction or batch, so that it commits with the change it announces. The
 * `sendNoticePush` trigger sends its push. `values` is an object, such as a booking, that has the kind's parameters.
 */
export function addNotice(
  { db, clock },
  writer,
  { userId, kind, values, bookingId, providerId, offerId, subjectUserId },
) {
  const params = NOTICE_PARAMS[kind].map((name) => [
    name,
    values[name] instanceof Date ? values[name].toISOString() : values[name],
  ]);
  writer.create(db.collection('notices').doc(), {
    userId,
    kind,
    bookingId: bookingId ?? null,
    providerId: providerId ?? null,
    offerId: offerId ?? null,
    subjectUserId: subjectUserId ?? null,
    translationParams: Object.fromEntries(params),
    read: false,
    createdAt: clock.getNow(),
  });
}

/** Adds a notice about `booking` for its rider or provider, unless that account is deleted. */
export function addBookingNotice(dependencies, writer, { booking, recipientRole, kind, values }) {
  const { id: bookingId, riderId, providerId, offerId } = booking;
  const [userId, subjectUserId] = recipientRole === 'rider' ? [riderId, providerId] : [providerId, riderId];
  if (!userId) return;
  addNotice(dependencies, writer, {
    userId,
    kind,
    values: { ...booking, ...values },
    bookingId,
    providerId,
    offerId,
    subjectUserId,
  });
}
