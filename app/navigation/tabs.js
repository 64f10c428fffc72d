import { AccountScreen } from '../account/AccountScreen';
import { BookingsScreen } from '../bookings/BookingsScreen';
import { ChatListScreen } from '../chat/ChatListScreen';
import { NoticesScreen } from '../notices/NoticesScreen';
import { CalendarScreen } from '../pro/calendar/CalendarScreen';
import { DashboardScreen } from '../pro/dashboard/DashboardScreen';
import { OffersScreen } from '../pro/offers/OffersScreen';
import { HomeScreen } from '../search/HomeScreen';
import { ReviewQueueScreen } from '../verifier/providers/ReviewQueueScreen';
import { ReportQueueScreen } from '../verifier/reports/ReportQueueScreen';

const CHATS_TAB = { name: 'Chats', component: ChatListScreen, icon: 'chatbubble', labelKey: 'common.tabs.chats' };
const ACCOUNT_TAB = {
  name: 'Account',
  component: AccountScreen,
  icon: 'person-circle',
  labelKey: 'common.tabs.account',
};

export const TABS_BY_ROLE = {
  rider: [
    { name: 'Explore', component: HomeScreen, icon: 'search', labelKey: 'common.tabs.explore' },
    { name: 'Bookings', component: BookingsScreen, icon: 'ticket', labelKey: 'common.tabs.bookings' },
    CHATS_TAB,
    { name: 'Notices', component: NoticesScreen, icon: 'notifications', labelKey: 'common.tabs.notices' },
    ACCOUNT_TAB,
  ],
  pro: [
    { name: 'Today', component: DashboardScreen, icon: 'today', labelKey: 'common.tabs.today' },
    { name: 'Calendar', component: CalendarScreen, icon: 'calendar', labelKey: 'common.tabs.calendar' },
    { name: 'Offers', component: OffersScreen, icon: 'pricetags', labelKey: 'common.tabs.offers' },
    CHATS_TAB,
    ACCOUNT_TAB,
  ],
  verifier: [
    { name: 'Providers', component: ReviewQueueScreen, icon: 'shield-checkmark', labelKey: 'common.tabs.providers' },
    { name: 'Reports', component: ReportQueueScreen, icon: 'flag', labelKey: 'common.tabs.reports' },
    ACCOUNT_TAB,
  ],
};
