import { useState } from 'react';
import { CardList } from '../../../common/components/CardList';
import { EmptyView } from '../../../common/components/EmptyView';
import { ScreenFrame } from '../../../common/components/ScreenFrame';
import { Segmented } from '../../../common/components/Segmented';
import { BookingCard } from '../components/BookingCard';
import { UnfinishedBookings } from '../components/UnfinishedBookings';
import { usePastBookings, useUpcomingBookings } from '../hooks/useBooking';

const LISTS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

export function BookingsScreen({ navigation }) {
  const [when, setWhen] = useState('upcoming');
  const lists = { upcoming: useUpcomingBookings(), past: usePastBookings() };
  const { query, bookings } = lists[when];

  return (
    <ScreenFrame scrolls={false}>
      <CardList
        query={query}
        rows={bookings?.filter((booking) => booking.paid_at)}
        renderRow={(booking) => <BookingCard booking={booking} />}
        header={
          <>
            <Segmented label="Bookings to show" options={LISTS} value={when} onChange={setWhen} />
            {when === 'upcoming' && <UnfinishedBookings />}
          </>
        }
        empty={
          <EmptyView
            icon="calendar-outline"
            title={`No ${when} bookings`}
            action={{ title: 'Find care', onPress: () => navigation.navigate('Home') }}
          >
            Book a few hours or a full day at a licensed center near you.
          </EmptyView>
        }
      />
    </ScreenFrame>
  );
}
