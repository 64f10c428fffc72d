import { LANGUAGES } from '../../../functions/domain/catalog.js';
import { NOTICE_PARAMS } from '../../../functions/domain/notices.js';
import { renderNotice } from '../../../functions/domain/renderNotice.js';

const PARAM_VALUES = {
  providerName: 'Salma H.',
  riderName: 'Lena Vogel',
  offerTitle: 'First flights',
  start: '2027-03-16T08:00:00.000Z',
  newStart: '2027-05-04T08:00:00.000Z',
  cashDueEgp: 2400,
  refundEgp: 600,
  spotCode: 'dahab',
  meetingNote: 'North beach',
  stars: 4,
  documentKind: 'id',
  reason: 'The photo is blurred.',
  expiresOn: '2027-11-30',
};

function renderKind(kind, { locale = 'en', ...overrides } = {}) {
  const values = { ...PARAM_VALUES, ...overrides };
  const translationParams = Object.fromEntries(NOTICE_PARAMS[kind].map((name) => [name, values[name]]));
  return renderNotice({ notice: { kind, translationParams }, locale });
}

test.each(LANGUAGES)('every notice kind has a complete title and body in %s', (locale) => {
  const texts = Object.keys(NOTICE_PARAMS).flatMap((kind) => Object.values(renderKind(kind, { locale })));

  expect(texts.filter((text) => /%\{|\[missing/.test(text))).toEqual([]);
});

test('a reminder states the coast time, the cash and the meeting point', () => {
  expect(renderKind('session_reminder')).toEqual({
    title: 'Your session is coming up',
    body: 'Salma H. expects you on Tue 16 Mar, 10:00. Bring EGP\u00a02,400 in cash. Meeting point: Dahab, North beach',
  });
});

test('a reminder without a meeting note names only the spot', () => {
  expect(renderKind('session_reminder', { meetingNote: '' }).body).toMatch(/Meeting point: Dahab$/);
});

test('times follow the daylight saving time of the coast', () => {
  expect(renderKind('reschedule_requested').body).toBe(
    'Lena Vogel asks to move from Tue 16 Mar, 10:00 to Tue 4 May, 11:00.',
  );
});

test("money is formatted in the reader's locale", () => {
  expect(renderKind('booking_confirmed', { locale: 'de' }).body).toContain('2.400\u00a0EGP');
});

test("dates are formatted in the reader's locale", () => {
  expect(renderKind('booking_confirmed', { locale: 'de' }).body).toContain('16. März');
});

test('a document kind is shown by its name', () => {
  expect(renderKind('document_rejected').title).toBe('Not accepted: ID');
});

test('an erased name and offer title are replaced by neutral words', () => {
  expect(renderKind('booking_received', { riderName: null, offerTitle: null }).body).toBe(
    'Deleted user booked Kite session for Tue 16 Mar, 10:00.',
  );
});

test('a placeholder inside a name stays text', () => {
  expect(renderKind('review_received', { riderName: '%{stars}' }).body).toBe('%{stars} rated your session 4 out of 5.');
});
