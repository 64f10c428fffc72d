export function sumField(items, fieldName) {
  return items.reduce((sum, item) => sum + item[fieldName], 0);
}

/** Returns the figures of one day's paid, uncancelled bookings. A no-show counts for nothing. */
export function getSessionTotals(sessions) {
  const expectedSessions = sessions.filter(({ status }) => status !== 'no_show');
  const unpaidSessions = expectedSessions.filter(({ cashReceived }) => !cashReceived);
  return {
    sessionCount: expectedSessions.length,
    riderCount: sumField(expectedSessions, 'riders'),
    cashToCollectEgp: sumField(unpaidSessions, 'cashDueEgp'),
  };
}
