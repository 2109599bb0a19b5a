// Every screen but Welcome and the Map. On the web they are a second file, which no first load waits for.
export { AccountScreen } from '@/features/account/AccountScreen';
export { PrivacyScreen } from '@/features/account/PrivacyScreen';
export { SignInsScreen } from '@/features/account/SignInsScreen';
export { ChatsScreen } from '@/features/chat/ChatsScreen';
export { ThreadScreen } from '@/features/chat/ThreadScreen';
export { CrossingsScreen } from '@/features/crossings/CrossingsScreen';
export { FreeScreen } from '@/features/free/FreeScreen';
export { HistoryScreen } from '@/features/history/HistoryScreen';
export { BlockedScreen } from '@/features/moderation/BlockedScreen';
export { ConsoleScreen } from '@/features/moderation/ConsoleScreen';
export { ReportScreen } from '@/features/moderation/ReportScreen';
export { ReportSomeoneScreen } from '@/features/moderation/ReportSomeoneScreen';
export { AlertsScreen } from '@/features/moments/AlertsScreen';
export { StayInTouchScreen } from '@/features/moments/StayInTouchScreen';
export { MomentScreen } from '@/features/moments/detail/MomentScreen';
export {
  EditMomentScreen,
  HostAgainScreen,
  NewMomentScreen,
} from '@/features/moments/form/screens';
export { MomentsScreen } from '@/features/moments/list/MomentsScreen';
export { InboxScreen } from '@/features/notifications/InboxScreen';
export { TopicsScreen } from '@/features/notifications/TopicsScreen';
export { PersonScreen } from '@/features/people/PersonScreen';
export { LocationScreen } from '@/features/presence/LocationScreen';
export { EditProfileScreen } from '@/features/profile/EditProfileScreen';
export { OnboardingScreen } from '@/features/profile/OnboardingScreen';
export { RequestsScreen } from '@/features/requests/RequestsScreen';
export { SettingsScreen } from '@/features/settings/SettingsScreen';
