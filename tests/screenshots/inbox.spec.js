import { NOTICE_PARAMS } from '../../functions/domain/notices.js';
import { buildMessage, buildNotice, buildReport, buildThread } from '../screens/inbox/fixtures.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { buildBooking, buildProvider, buildUser, NOW } from '../support/builders.js';

const LONG_NAME = 'Internationales Kitesurfzentrum und Wassersportschule Hurghada-Magawish Nordriff';
const LONG_TEXT = 'Flat water, steady wind and a rescue boat on standby. '.repeat(18);

function pressButtons(...keys) {
  return async ({ page, t }) => {
    for (const key of keys) await page.getByRole('button', { name: t(key), exact: true }).click();
  };
}

function typeMessage(text, ...buttonKeys) {
  return async ({ page, t }) => {
    await page.getByLabel(t('chat.composer.label')).fill(text);
    await pressButtons(...buttonKeys)({ page, t });
  };
}

/** Sending fails with `reason`, or never ends without one. */
function stubSendMessage(reason) {
  return ({ page }) =>
    page.evaluate((failureReason) => {
      globalThis.bahari.services.api.sendMessage = () =>
        failureReason ? Promise.reject({ reason: failureReason }) : new Promise(() => {});
    }, reason);
}

function sendReport(category) {
  return async ({ page, t }) => {
    await pressButtons('common.more', 'chat.menu.reportMessage')({ page, t });
    await page.getByRole('radio', { name: t(`reports.categories.${category}`) }).click();
    await pressButtons('reports.send')({ page, t });
  };
}

function getReportRoute(targetType) {
  return ({ reportIds }) => ['ReportDetail', { reportId: reportIds[targetType] }];
}

/** Captures `states` of one screen, and the loading, error and offline states of its query `queryName`. */
function captureStates(screenName, { queryName, ...screen }, states) {
  const queryStates = {
    loading: { queries: { [queryName]: 'pending' } },
    error: { queries: { [queryName]: { reason: 'unknown' } } },
    offline: { isOffline: true },
  };
  for (const [stateName, state] of Object.entries({ ...states, ...queryStates })) {
    const queries = { ...screen.queries, ...state.queries };
    captureScreen(`inbox-${screenName}-${stateName}`, { ...screen, ...state, queries });
  }
}

captureStates(
  'chat',
  {
    login: 'rider',
    route: ({ bookingIds }) => ['Chat', { bookingId: bookingIds.confirmed }],
    queryName: 'listMessages',
    // Without a thread, opening the chat leaves the demo data's unread count unchanged.
    queries: { getChatThread: null },
  },
  {
    populated: { isMainScreen: true },
    pro: { login: 'pro' },
    empty: { queries: { listMessages: [] } },
    'not-allowed': { queries: { getBooking: { reason: 'not_allowed' } } },
    sending: { setUp: stubSendMessage(), interact: typeMessage('See you there!', 'chat.composer.send') },
    failed: { setUp: stubSendMessage('not_allowed'), interact: typeMessage('See you there!', 'chat.composer.send') },
    'too-long': { interact: typeMessage(LONG_TEXT.repeat(3), 'chat.composer.send') },
    menu: { interact: pressButtons('common.more') },
    blocked: { queries: { getUser: buildUser({ id: 'rider', blockedUserIds: ['pro'] }) } },
    expired: {
      now: NOW,
      queries: {
        getBooking: buildBooking({ start: new Date('2027-02-20T08:00:00Z') }),
        getProvider: buildProvider(),
        listMessages: [buildMessage({ sentAt: new Date('2027-02-19T16:02:00Z') })],
      },
    },
    deleted: {
      queries: {
        getBooking: buildBooking({ providerId: null, providerName: null, offerTitle: null }),
        listMessages: [],
      },
    },
    'worst-case': {
      now: NOW,
      queries: {
        getBooking: buildBooking({ providerName: LONG_NAME, offerTitle: LONG_NAME }),
        getProvider: buildProvider({ type: 'station' }),
        listMessages: [
          buildMessage({ id: 'url', text: `https://example.com/${'forecast'.repeat(12)}` }),
          buildMessage({ id: 'short', senderId: 'rider', text: 'k' }),
          buildMessage({ id: 'arabic', text: 'الرياح ممتازة اليوم، أراك عند الحاوية الزرقاء على الشاطئ الشمالي!' }),
          buildMessage({ id: 'long', senderId: 'rider', text: LONG_TEXT }),
        ],
      },
    },
    report: { interact: pressButtons('common.more', 'chat.menu.reportProfile'), isMainScreen: true },
    'report-invalid': { interact: sendReport('other') },
    'report-refused': { functions: { createReport: { reason: 'already_reported' } }, interact: sendReport('spam') },
    'report-sent': { functions: { createReport: {} }, interact: sendReport('spam') },
  },
);

captureStates(
  'chats',
  { login: 'rider', route: ['Tabs', { screen: 'Chats' }], queryName: 'listChatThreads' },
  {
    populated: { isMainScreen: true },
    pro: { login: 'pro' },
    empty: { login: 'new-rider' },
    guest: { login: null },
    'worst-case': {
      now: NOW,
      queries: {
        listChatThreads: [
          buildThread({
            counterpartName: LONG_NAME,
            offerTitle: LONG_NAME,
            lastMessage: { text: LONG_TEXT },
            unreadCount: 120,
          }),
          buildThread({
            id: 'deleted',
            counterpartName: null,
            offerTitle: null,
            lastMessage: null,
            updatedAt: new Date('2026-02-20T08:00:00Z'),
          }),
        ],
      },
    },
  },
);

captureStates(
  'notices',
  { login: 'rider', route: ['Tabs', { screen: 'Notices' }], queryName: 'listNotices' },
  {
    populated: { isMainScreen: true },
    pro: { login: 'pro', route: ['Notices'] },
    empty: { queries: { listNotices: [], listUnreadNotices: [] } },
    guest: { login: null },
    kinds: {
      now: NOW,
      queries: {
        listNotices: Object.keys(NOTICE_PARAMS).map((kind, index) => buildNotice({ id: kind, kind, read: index > 1 })),
      },
    },
  },
);

captureStates(
  'reports',
  { login: 'verifier', route: ['Tabs', { screen: 'Reports' }], queryName: 'listReports' },
  {
    populated: { isMainScreen: true },
    empty: { queries: { listReports: [] } },
    resolved: {
      queries: {
        listReports: [
          buildReport({ resolution: 'reject_provider', details: LONG_TEXT, content: { authorName: LONG_NAME } }),
        ],
      },
      interact: ({ page, t }) => page.getByRole('tab', { name: t('reports.queue.statuses.resolved') }).click(),
    },
  },
);

captureStates(
  'report',
  { login: 'verifier', route: getReportRoute('booking'), queryName: 'getReport' },
  {
    booking: { isMainScreen: true },
    provider: { route: getReportRoute('provider') },
    review: {
      queries: { getReport: buildReport({ targetType: 'review', content: { reply: 'Only by five minutes.' } }) },
    },
    message: { route: getReportRoute('message') },
    actions: { interact: pressButtons('reports.detail.actions') },
    refund: { interact: pressButtons('reports.detail.actions', 'reports.resolutions.refund_deposit.label') },
    reject: { interact: pressButtons('reports.detail.actions', 'reports.resolutions.reject_provider.label') },
    dismiss: { interact: pressButtons('reports.resolutions.dismiss.label') },
    resolved: {
      queries: {
        getReport: buildReport({
          status: 'resolved',
          resolution: 'remove_content',
          content: { authorName: null, text: null },
        }),
      },
    },
    missing: { queries: { getReport: null } },
    'worst-case': { queries: { getReport: buildReport({ content: { authorName: LONG_NAME, text: LONG_TEXT } }) } },
  },
);
