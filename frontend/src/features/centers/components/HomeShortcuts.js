import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';
import { Chip } from '../../../common/components/Chip';
import { SPACE } from '../../../constants/theme';
import { UnfinishedBookings } from '../../bookings/components/UnfinishedBookings';
import { WaitingNotice } from '../../notifications/components/WaitingNotice';
import { useUsedCentersQuery } from '../api/centersApi';

/** What a returning parent most likely came for, above the results. */
export function HomeShortcuts() {
  const navigation = useNavigation();
  const { data: used = [] } = useUsedCentersQuery();
  return (
    <>
      <UnfinishedBookings />
      <WaitingNotice />
      {used.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ gap: SPACE.sm }}
        >
          {used.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              aria-label={`Book ${name} again`}
              icon="repeat"
              onPress={() => navigation.navigate('Book', { centerId: id })}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}
