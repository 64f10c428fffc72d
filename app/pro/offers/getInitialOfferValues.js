import { offerSchema } from '../../../functions/domain/schemas/offers';

/** Returns the form values of `offer`, or without one, defaults taken from the provider's profile. */
export function getInitialOfferValues({ provider, offer }) {
  if (offer) return { ...offerSchema.cast(offer, { stripUnknown: true }), priceEgp: String(offer.priceEgp) };

  return {
    title: '',
    description: '',
    level: 'beginner',
    languages: provider.languages,
    maxRiders: 2,
    gearIncluded: false,
    spotCode: provider.spots[0] ?? null,
    durationMin: 120,
    priceEgp: '',
    policy: 'moderate',
    meetingPoint: { lat: null, lng: null, note: '' },
  };
}
