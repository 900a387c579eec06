import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../common/components/Chip';
import { SHADOW, SPACE } from '../../../constants/theme';
import { useSavedPlacesQuery } from '../../places/api/placesApi';
import { placeIcon } from '../../places/placeIcon';

/** The chips over the map: search what is in view, go to a saved place, or save this one. */
export function MapButtons({ onSearchArea, onPick, onSave }) {
  const { data: places = [] } = useSavedPlacesQuery();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {onSearchArea && (
        <Chip
          selected
          label="Search this area"
          icon="refresh"
          style={SHADOW.card}
          onPress={onSearchArea}
        />
      )}
      {places.map((place) => (
        <Chip
          key={place.id}
          label={place.label}
          aria-label={`Search near ${place.label}`}
          icon={placeIcon(place.label)}
          style={SHADOW.card}
          onPress={() => onPick(place)}
        />
      ))}
      {onSave && (
        <Chip
          label="Save"
          aria-label="Save this place"
          icon="bookmark-outline"
          style={SHADOW.card}
          onPress={onSave}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, maxWidth: '100%' },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
