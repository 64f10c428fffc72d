import account from './en/account.json';
import auth from './en/auth.json';
import bookings from './en/bookings.json';
import calendar from './en/calendar.json';
import catalog from './en/catalog.json';
import chat from './en/chat.json';
import checkIn from './en/checkIn.json';
import common from './en/common.json';
import components from './en/components.json';
import dashboard from './en/dashboard.json';
import errors from './en/errors.json';
import notices from './en/notices.json';
import offers from './en/offers.json';
import payment from './en/payment.json';
import profile from './en/profile.json';
import profileEditor from './en/profileEditor.json';
import reports from './en/reports.json';
import reviews from './en/reviews.json';
import search from './en/search.json';
import validation from './en/validation.json';
import verification from './en/verification.json';
import verifier from './en/verifier.json';

export function loadMessages() {
  return {
    account,
    auth,
    bookings,
    calendar,
    catalog,
    chat,
    checkIn,
    common,
    components,
    dashboard,
    errors,
    notices,
    offers,
    payment,
    profile,
    profileEditor,
    reports,
    reviews,
    search,
    validation,
    verification,
    verifier,
  };
}
