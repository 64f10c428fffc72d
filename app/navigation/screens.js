import { BlockedUsersScreen } from '../account/BlockedUsersScreen';
import { DeleteAccountScreen } from '../account/DeleteAccountScreen';
import { EditAccountScreen } from '../account/EditAccountScreen';
import { HelpScreen } from '../account/HelpScreen';
import { WaitlistsScreen } from '../account/WaitlistsScreen';
import { PasswordResetScreen } from '../auth/PasswordResetScreen';
import { RoleChoiceScreen } from '../auth/RoleChoiceScreen';
import { SignInScreen } from '../auth/SignInScreen';
import { SignUpScreen } from '../auth/SignUpScreen';
import { WelcomeScreen } from '../auth/WelcomeScreen';
import { BookingDetailScreen } from '../bookings/BookingDetailScreen';
import { ReviewFormScreen } from '../bookings/ReviewFormScreen';
import { ChatScreen } from '../chat/ChatScreen';
import { NoticesScreen } from '../notices/NoticesScreen';
import { PaymentScreen } from '../payment/PaymentScreen';
import { ScannerScreen } from '../pro/checkIn/ScannerScreen';
import { SessionHistoryScreen } from '../pro/history/SessionHistoryScreen';
import { OfferEditorScreen } from '../pro/offers/OfferEditorScreen';
import { ProfileEditorScreen } from '../pro/profile/ProfileEditorScreen';
import { ProviderReviewsScreen } from '../pro/reviews/ProviderReviewsScreen';
import { VerificationScreen } from '../pro/verification/VerificationScreen';
import { WeatherCallScreen } from '../pro/weather/WeatherCallScreen';
import { ResultsScreen } from '../search/ResultsScreen';
import { SpotsScreen } from '../search/SpotsScreen';
import { ProviderProfileScreen } from '../search/profile/ProviderProfileScreen';
import { RescheduleScreen } from '../search/slots/RescheduleScreen';
import { SlotPickerScreen } from '../search/slots/SlotPickerScreen';
import { DocumentReviewScreen } from '../verifier/providers/DocumentReviewScreen';
import { ReportDetailScreen } from '../verifier/reports/ReportDetailScreen';
import { TabNavigator } from './TabNavigator';

const COMMON_SCREENS = {
  Tabs: TabNavigator,
  ProviderProfile: ProviderProfileScreen,
  BookingDetail: BookingDetailScreen,
  Chat: ChatScreen,
  EditAccount: EditAccountScreen,
  BlockedUsers: BlockedUsersScreen,
  DeleteAccount: DeleteAccountScreen,
  Help: HelpScreen,
};

/** The stack's screens by role and route name. A guest gets the rider's. */
export const SCREENS_BY_ROLE = {
  rider: {
    ...COMMON_SCREENS,
    Spots: SpotsScreen,
    Results: ResultsScreen,
    SlotPicker: SlotPickerScreen,
    Payment: PaymentScreen,
    Reschedule: RescheduleScreen,
    ReviewForm: ReviewFormScreen,
    Waitlists: WaitlistsScreen,
  },
  pro: {
    ...COMMON_SCREENS,
    Notices: NoticesScreen,
    Scanner: ScannerScreen,
    WeatherCall: WeatherCallScreen,
    SessionHistory: SessionHistoryScreen,
    ProviderReviews: ProviderReviewsScreen,
    ProfileEditor: ProfileEditorScreen,
    Verification: VerificationScreen,
    OfferEditor: OfferEditorScreen,
  },
  verifier: { ...COMMON_SCREENS, DocumentReview: DocumentReviewScreen, ReportDetail: ReportDetailScreen },
};

export const AUTH_SCREENS = {
  Welcome: WelcomeScreen,
  SignUp: SignUpScreen,
  SignIn: SignInScreen,
  PasswordReset: PasswordResetScreen,
  RoleChoice: RoleChoiceScreen,
};
