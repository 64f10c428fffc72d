/** Returns the list items `{ key, date, sessions }` in the order of `sessions`. */
export function groupSessionsByDate(sessions) {
  const dates = [...new Set(sessions.map(({ date }) => date))];
  return dates.map((date) => ({ key: date, date, sessions: sessions.filter((session) => session.date === date) }));
}
