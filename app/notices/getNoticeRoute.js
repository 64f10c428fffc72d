import { AUDIT_ACTIONS } from '../../functions/domain/verification';

const VERIFICATION_KINDS = [...AUDIT_ACTIONS, 'certificate_expiring'];

const DEFAULT_ROUTES = {
  rider: { name: 'Tabs', params: { screen: 'Notices' } },
  pro: { name: 'Notices' },
  verifier: { name: 'Tabs', params: { screen: 'Reports' } },
};

/**
 * Returns the `{ name, params }` of the screen that a notice, or the data of a push, is about. Without a subject, which
 * includes a deleted provider, that is the role's notice list.
 */
export function getNoticeRoute({ kind, bookingId, providerId, offerId }, role) {
  if (VERIFICATION_KINDS.includes(kind)) return { name: 'Verification' };
  if (kind === 'review_received') return { name: 'ProviderReviews' };
  if (kind === 'provider_returned' && providerId) return { name: 'ProviderProfile', params: { providerId } };
  if (kind === 'cancelled_for_weather' && providerId) return { name: 'SlotPicker', params: { providerId, offerId } };
  if (!bookingId) return DEFAULT_ROUTES[role];
  if (kind === 'message') return { name: 'Chat', params: { bookingId } };
  if (kind === 'review_invitation' && providerId) return { name: 'ReviewForm', params: { bookingId } };
  return { name: 'BookingDetail', params: { bookingId } };
}
