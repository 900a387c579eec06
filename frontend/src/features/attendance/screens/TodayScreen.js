import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../common/components/ActionButton';
import { AppText } from '../../../common/components/AppText';
import { Card } from '../../../common/components/Card';
import { CardList, useLoadedRows } from '../../../common/components/CardList';
import { EmptyView } from '../../../common/components/EmptyView';
import { Icon } from '../../../common/components/Icon';
import { InfoRow } from '../../../common/components/InfoRow';
import { Notice } from '../../../common/components/Notice';
import { ScreenFrame } from '../../../common/components/ScreenFrame';
import { useRefetchOn } from '../../../common/hooks/useLiveEvent';
import { dayName, timeRange } from '../../../common/utils/words';
import { LAYOUT, SPACE } from '../../../constants/theme';
import { KEPT_FRESH, useTodayInfiniteQuery } from '../api/frontDeskApi';
import { StayPills } from '../components/StayPills';

/** Puts each room before the first of its bookings. */
const withRoomHeadings = (stays, rooms) =>
  stays.flatMap((stay, index) => {
    const room =
      stay.room_id !== stays[index - 1]?.room_id && rooms.find(({ id }) => id === stay.room_id);
    return room ? [{ ...room, isRoom: true }, stay] : [stay];
  });

function RoomHeading({ room }) {
  return (
    <View style={styles.room}>
      <AppText variant="heading" style={LAYOUT.fill}>
        {room.name}
      </AppText>
      <AppText variant="note">
        {room.present} here · capacity {room.capacity}
      </AppText>
    </View>
  );
}

function StayCard({ stay, today, onPress }) {
  const day = stay.date === today ? '' : `${dayName(stay.date)}, `;
  const hours = timeRange(stay.start_time, stay.end_time, { brief: true });
  return (
    <Card onPress={onPress} style={styles.stay}>
      <InfoRow title={stay.child_name} detail={`${day}${hours} · ${stay.parent_name}`}>
        <Icon name="chevron-forward" />
      </InfoRow>
      <StayPills stay={stay} />
    </Card>
  );
}

function DayHeader({ day: { center, date } }) {
  return (
    <>
      <View>
        <AppText variant="title">{dayName(date, 'EEEE, MMMM d')}</AppText>
        <AppText variant="note">{center.name}</AppText>
      </View>
      {!center.verified && (
        <Notice tone="warning" title="This center is not verified">
          Parents cannot find or book it. Children who are here can still be checked out.
        </Notice>
      )}
    </>
  );
}

export function TodayScreen({ navigation }) {
  const query = useTodayInfiniteQuery(undefined, KEPT_FRESH);
  const stays = useLoadedRows(query.data);
  const day = query.data?.pages[0];
  const rows = useMemo(() => stays && withRoomHeadings(stays, day.rooms), [stays, day]);
  // This tab stays mounted, so it also keeps the screens that open over it live.
  useRefetchOn('booking:status', ['Stays', 'StaffRooms']);

  const hasChildrenHere = day?.rooms.some((room) => room.present > 0);
  const renderRow = (row) =>
    row.isRoom ? (
      <RoomHeading room={row} />
    ) : (
      <StayCard
        stay={row}
        today={day.date}
        onPress={() => navigation.navigate('SafetyCard', { bookingId: row.id })}
      />
    );

  return (
    <ScreenFrame
      scrolls={false}
      footer={
        hasChildrenHere && (
          <ActionButton
            title="Post update"
            icon="create-outline"
            onPress={() => navigation.navigate('PostUpdate', {})}
          />
        )
      }
    >
      <CardList
        query={query}
        rows={rows}
        renderRow={renderRow}
        getItemType={(row) => (row.isRoom ? 'room' : 'stay')}
        header={day && <DayHeader day={day} />}
        empty={
          <EmptyView icon="sunny-outline" title="No bookings today">
            A booking shows here as soon as a parent has paid for it.
          </EmptyView>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  room: { ...LAYOUT.row, paddingTop: SPACE.sm },
  stay: { gap: SPACE.sm },
});
