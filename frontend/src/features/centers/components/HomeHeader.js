import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../common/components/ActionButton';
import { AppText } from '../../../common/components/AppText';
import { Chip } from '../../../common/components/Chip';
import { Icon } from '../../../common/components/Icon';
import { Tappable } from '../../../common/components/Tappable';
import { firstName, listed, nearDayName, timeRange } from '../../../common/utils/words';
import { COLORS, LAYOUT, RADIUS, SIZE, SPACE } from '../../../constants/theme';

/** Where, who and when, each a tap from being changed. */
export function HomeHeader({
  search: { place, choice, chosen, family, today },
  onLocate,
  onChoose,
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const hours = choice.full_day
    ? 'Full day'
    : timeRange(choice.start_time, choice.end_time, { brief: true });

  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACE.sm }]}>
      <View style={styles.searchRow}>
        <Tappable
          aria-label={place ? `Search another place. Now: ${place.label}` : undefined}
          style={styles.search}
          onPress={() => navigation.navigate('PlaceSearch')}
        >
          <Icon name="search" />
          <AppText
            numberOfLines={1}
            color={place ? COLORS.body : COLORS.secondary}
            style={LAYOUT.fill}
          >
            {place?.label ?? 'Search an address or ZIP code'}
          </AppText>
        </Tappable>
        <IconButton icon="navigate-outline" label="Search near me" onPress={onLocate} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {family?.length === 0 && (
          <Chip label="Add child" icon="add" onPress={() => navigation.navigate('ChildForm')} />
        )}
        {chosen.length > 0 && (
          <Chip
            label={listed(chosen.map(({ name }) => firstName(name)))}
            icon="happy-outline"
            onPress={onChoose}
          />
        )}
        <Chip label={nearDayName(choice.date, today)} icon="calendar-outline" onPress={onChoose} />
        <Chip label={hours} icon="time-outline" onPress={onChoose} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACE.sm,
    paddingBottom: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.line,
    backgroundColor: COLORS.card,
  },
  searchRow: { flexDirection: 'row', gap: SPACE.xs, paddingLeft: SPACE.lg, paddingRight: SPACE.sm },
  search: {
    ...LAYOUT.row,
    flex: 1,
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.screen,
  },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
