import { useLiveBookings } from '../features/bookings/hooks/useLiveBookings';
import { BookingConfirmedScreen } from '../features/bookings/screens/BookingConfirmedScreen';
import { BookingDetailScreen } from '../features/bookings/screens/BookingDetailScreen';
import { BookingsScreen } from '../features/bookings/screens/BookingsScreen';
import { BookScreen } from '../features/bookings/screens/BookScreen';
import { CenterDetailScreen } from '../features/centers/screens/CenterDetailScreen';
import { HomeScreen } from '../features/centers/screens/HomeScreen';
import { ChildFormScreen } from '../features/children/screens/ChildFormScreen';
import { ChildrenScreen } from '../features/children/screens/ChildrenScreen';
import { EnrollmentScreen } from '../features/enrollment/screens/EnrollmentScreen';
import { RecentNoticesScreen } from '../features/notifications/screens/RecentNoticesScreen';
import { PayScreen } from '../features/payments/screens/PayScreen';
import { PlaceSearchScreen } from '../features/places/screens/PlaceSearchScreen';
import { SavedCardsScreen } from '../features/settings/screens/SavedCardsScreen';
import { CareFeedScreen } from '../features/updates/screens/CareFeedScreen';
import { MemberNavigator } from './MemberNavigator';

const TABS = [
  { name: 'Home', icon: 'home', component: HomeScreen, headerShown: false },
  { name: 'Bookings', icon: 'calendar', component: BookingsScreen },
  { name: 'Children', icon: 'people', component: ChildrenScreen },
];

const SCREENS = [
  { name: 'PlaceSearch', component: PlaceSearchScreen, title: 'Search' },
  { name: 'CenterDetail', component: CenterDetailScreen, title: 'Center' },
  { name: 'Book', component: BookScreen },
  { name: 'ChildForm', component: ChildFormScreen, title: 'Your child' },
  { name: 'Enrollment', component: EnrollmentScreen, title: 'Enrollment form' },
  { name: 'Pay', component: PayScreen },
  { name: 'BookingConfirmed', component: BookingConfirmedScreen, title: 'All set' },
  { name: 'BookingDetail', component: BookingDetailScreen, title: 'Booking' },
  { name: 'CareFeed', component: CareFeedScreen, title: 'Care feed' },
  { name: 'SavedCards', component: SavedCardsScreen, title: 'Saved cards' },
  { name: 'RecentNotices', component: RecentNoticesScreen, title: 'Notifications' },
];

export function ParentNavigator() {
  useLiveBookings();
  return <MemberNavigator tabs={TABS} screens={SCREENS} />;
}
