import { SPOT_CODES } from '../../functions/domain/spots';

/** Selects a stable scene for a provider without a cover photo, so that the cards of one spot differ from each other. */
export function getCoverSpotCode(providerId) {
  const checksum = [...providerId].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return SPOT_CODES[checksum % SPOT_CODES.length];
}
