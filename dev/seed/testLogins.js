export const TEST_PASSWORD = 'bahari-test';

export function getTestEmail(uid) {
  return `${uid}@bahari.test`;
}

export const TEST_LOGINS = [
  { uid: 'rider', name: 'Lena Vogel', label: 'Rider' },
  { uid: 'pro', name: 'Salma H.', label: 'Professional' },
  { uid: 'verifier', name: 'Nour Adel', label: 'Verifier' },
  { uid: 'new-rider', name: 'Tom Becker', label: 'New rider' },
  { uid: 'new-pro', name: 'Hana Mostafa', label: 'New professional' },
  { uid: 'pending-pro', name: 'Youssef Kamal', label: 'Pending professional' },
  { uid: 'rejected-pro', name: 'Marco Bellini', label: 'Rejected professional' },
  { uid: 'away-pro', name: 'Jonas Keller', label: 'Away professional' },
].map((login) => ({ ...login, email: getTestEmail(login.uid) }));
