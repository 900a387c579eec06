import { EnrollmentReviewScreen } from '../features/attendance/screens/EnrollmentReviewScreen';
import { RoomEditScreen } from '../features/attendance/screens/RoomEditScreen';
import { RoomsScreen } from '../features/attendance/screens/RoomsScreen';
import { SafetyCardScreen } from '../features/attendance/screens/SafetyCardScreen';
import { ScanScreen } from '../features/attendance/screens/ScanScreen';
import { TodayScreen } from '../features/attendance/screens/TodayScreen';
import { CenterGalleryScreen } from '../features/media/screens/CenterGalleryScreen';
import { CareFeedScreen } from '../features/updates/screens/CareFeedScreen';
import { PostUpdateScreen } from '../features/updates/screens/PostUpdateScreen';
import { MemberNavigator } from './MemberNavigator';

const TABS = [
  { name: 'Today', icon: 'today', component: TodayScreen },
  { name: 'Scan', icon: 'qr-code', component: ScanScreen },
  { name: 'Rooms', icon: 'grid', component: RoomsScreen, headerTitle: 'Rooms & pricing' },
];

const SCREENS = [
  { name: 'SafetyCard', component: SafetyCardScreen, title: 'Safety card' },
  { name: 'EnrollmentReview', component: EnrollmentReviewScreen, title: 'Enrollment form' },
  { name: 'CareFeed', component: CareFeedScreen, title: 'Care feed' },
  { name: 'PostUpdate', component: PostUpdateScreen, title: 'Post update' },
  { name: 'RoomEdit', component: RoomEditScreen, title: 'Edit room' },
  { name: 'CenterGallery', component: CenterGalleryScreen, title: 'Center photos' },
];

export function StaffNavigator() {
  return <MemberNavigator tabs={TABS} screens={SCREENS} />;
}
