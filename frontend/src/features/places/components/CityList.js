import { View } from 'react-native';
import { AppText } from '../../../common/components/AppText';
import { Card } from '../../../common/components/Card';
import { InfoRow } from '../../../common/components/InfoRow';
import { QueryState } from '../../../common/components/QueryState';
import { counted } from '../../../common/utils/words';
import { LAYOUT } from '../../../constants/theme';
import { useCitiesQuery } from '../api/placesApi';

/** The way on from a place with no centers: the nearest cities that have some. */
export function CityList({ near, onPick }) {
  const query = useCitiesQuery(near);
  if (!query.data) return <QueryState query={query} />;
  return (
    <View style={LAYOUT.stack}>
      <AppText variant="note">
        {query.data.length > 0
          ? 'Search an address, or pick a city with licensed centers.'
          : 'No center takes bookings yet. Please look again soon.'}
      </AppText>
      {query.data.length > 0 && (
        <Card>
          {query.data.map((city) => (
            <InfoRow
              key={city.label}
              icon="business-outline"
              title={city.label}
              detail={counted(city.centers, 'center')}
              onPress={() => onPick(city)}
            />
          ))}
        </Card>
      )}
    </View>
  );
}
