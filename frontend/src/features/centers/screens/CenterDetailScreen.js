import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { WEEKDAYS } from '#rules/calendar';
import { ANSWER_ONLY } from '../../../api/baseApi';
import { ActionButton } from '../../../common/components/ActionButton';
import { AppText } from '../../../common/components/AppText';
import { Card } from '../../../common/components/Card';
import { InfoRow } from '../../../common/components/InfoRow';
import { ScreenFrame, WaitingScreen } from '../../../common/components/ScreenFrame';
import { StatusPill } from '../../../common/components/StatusPill';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { counted, listed, timeRange } from '../../../common/utils/words';
import { LAYOUT } from '../../../constants/theme';
import { useChildrenQuery } from '../../children/api/childrenApi';
import { CenterPhotos } from '../../media/components/CenterPhotos';
import { useCenterQuery } from '../api/centersApi';
import { dateOf } from '../choice';
import { CallRow } from '../components/CallRow';
import { RoomPrices } from '../components/RoomPrices';
import { selectChoice } from '../redux/searchSlice';

function closedDays({ closed_weekdays }) {
  const mondayFirst = [...WEEKDAYS.slice(1), WEEKDAYS[0]];
  const names = mondayFirst
    .filter((day) => closed_weekdays.includes(day))
    .map((day) => day[0].toUpperCase() + day.slice(1));
  return names.length > 0 ? `Closed ${listed(names)}` : 'Open every day';
}

export function CenterDetailScreen({ navigation, route }) {
  const { centerId } = route.params;
  const query = useCenterQuery(centerId);
  const { data: family = [] } = useChildrenQuery(undefined, ANSWER_ONLY);
  const choice = useSelector(selectChoice);
  const isOnline = useIsOnline();
  const center = query.data;
  if (!center || query.error?.status === 404) return <WaitingScreen query={query} />;

  return (
    <ScreenFrame
      footer={
        <View style={LAYOUT.row}>
          <ActionButton
            title="Message"
            icon="chatbubble-outline"
            variant="outline"
            onPress={() => navigation.navigate('Conversation', { centerId, title: center.name })}
          />
          <ActionButton
            title="Book"
            disabled={!isOnline}
            style={LAYOUT.fill}
            onPress={() => navigation.navigate('Book', { centerId })}
          />
        </View>
      }
    >
      <CenterPhotos centerId={centerId} />
      <Card>
        <AppText variant="title">{center.name}</AppText>
        <View style={LAYOUT.wrap}>
          <StatusPill
            tone="success"
            icon="shield-checkmark"
            label={`Licensed · ${center.licence_no}`}
          />
        </View>
        <InfoRow
          icon="location-outline"
          title={center.address}
          detail={[center.city, `${center.state} ${center.postcode}`.trim()]
            .filter(Boolean)
            .join(', ')}
        />
        <InfoRow
          icon="time-outline"
          title={timeRange(center.open_time, center.close_time)}
          detail={closedDays(center)}
        />
        <InfoRow
          icon="refresh-outline"
          title="Free cancellation"
          detail={
            center.cancel_hours > 0
              ? `Until ${counted(center.cancel_hours, 'hour')} before drop-off`
              : 'Until drop-off'
          }
        />
        <CallRow phone={center.phone} />
      </Card>
      <RoomPrices rooms={center.rooms} family={family} date={dateOf(choice, center.today)} />
    </ScreenFrame>
  );
}
