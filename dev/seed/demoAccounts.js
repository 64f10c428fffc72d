import { TEST_LOGINS } from './testLogins.js';

export function getLoginName(uid) {
  return TEST_LOGINS.find((login) => login.uid === uid).name;
}

function buildAccount(uid, role, name = getLoginName(uid)) {
  return { uid, role, name };
}

export const SALMA = buildAccount('pro', 'pro');
export const VERIFIER = buildAccount('verifier', 'verifier');
export const LENA = buildAccount('rider', 'rider');
export const NEW_RIDER = buildAccount('new-rider', 'rider');
export const PIOTR = buildAccount('piotr', 'rider', 'Piotr Nowak');
export const CAMILLE = buildAccount('camille', 'rider', 'Camille Roux');
export const DAAN = buildAccount('daan', 'rider', 'Daan de Vries');
export const MARIAM = buildAccount('mariam', 'rider', 'Mariam Fouad');

export const OTHER_RIDERS = [
  PIOTR,
  CAMILLE,
  DAAN,
  MARIAM,
  buildAccount('felix', 'rider', 'Felix Brandt'),
  buildAccount('sofia', 'rider', 'Sofia Marino'),
  buildAccount('oliver', 'rider', 'Oliver Grant'),
];
