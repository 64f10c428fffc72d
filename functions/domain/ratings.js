function buildRating(ratingSum, ratingCount) {
  return { ratingSum, ratingCount, ratingAvg: ratingCount === 0 ? 0 : ratingSum / ratingCount };
}

/** Returns the provider's rating fields with one more review of `stars`. */
export function addToRating({ ratingSum, ratingCount }, stars) {
  return buildRating(ratingSum + stars, ratingCount + 1);
}

export function subtractFromRating({ ratingSum, ratingCount }, stars) {
  return buildRating(ratingSum - stars, ratingCount - 1);
}
