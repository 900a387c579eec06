import { AGE_GROUPS } from '#rules/age';
import { Card } from '../../../common/components/Card';
import { CardList } from '../../../common/components/CardList';
import { EmptyView } from '../../../common/components/EmptyView';
import { Icon } from '../../../common/components/Icon';
import { InfoRow } from '../../../common/components/InfoRow';
import { ScreenFrame } from '../../../common/components/ScreenFrame';
import { money } from '../../../common/utils/words';
import { useStaffRoomsQuery } from '../api/frontDeskApi';
import { OverCapacity } from '../components/OverCapacity';

function RoomCard({ room, onPress }) {
  const { label } = AGE_GROUPS[room.age_group];
  const title = room.name.toLowerCase() === label.toLowerCase() ? label : `${label}: ${room.name}`;
  const prices = `${money(room.price_hour_cents, room.currency)} an hour · ${money(room.price_day_cents, room.currency)} a day`;
  return (
    <Card onPress={onPress}>
      <InfoRow icon="people-outline" title={title} detail={`Capacity ${room.capacity}\n${prices}`}>
        <Icon name="chevron-forward" />
      </InfoRow>
      <OverCapacity room={room} />
    </Card>
  );
}

export function RoomsScreen({ navigation }) {
  const query = useStaffRoomsQuery();
  return (
    <ScreenFrame scrolls={false}>
      <CardList
        query={query}
        rows={query.data}
        renderRow={(room) => (
          <RoomCard room={room} onPress={() => navigation.navigate('RoomEdit', { room })} />
        )}
        header={
          <Card>
            <InfoRow
              icon="images-outline"
              title="Center photos"
              detail="What parents see on your page"
              onPress={() => navigation.navigate('CenterGallery')}
            />
          </Card>
        }
        empty={
          <EmptyView icon="grid-outline" title="No rooms yet">
            Ask the service’s operator to add your rooms.
          </EmptyView>
        }
      />
    </ScreenFrame>
  );
}
