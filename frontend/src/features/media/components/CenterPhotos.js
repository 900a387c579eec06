import { ScrollView, StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useCenterPhotosQuery } from '../api/mediaApi';
import { PrivatePhoto } from './PrivatePhoto';

/** A center's photos in a row that scrolls, or nothing if it has none. */
export function CenterPhotos({ centerId }) {
  const { currentData: photos = [] } = useCenterPhotosQuery(centerId);
  const labelOf = (index) => `Photo ${index + 1} of ${photos.length} of the center`;
  if (photos.length === 0) return null;
  if (photos.length === 1)
    return <PrivatePhoto mediaKey={photos[0].key} label={labelOf(0)} style={styles.photo} />;
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.row}
    >
      {photos.map(({ key }, index) => (
        <PrivatePhoto
          key={key}
          mediaKey={key}
          label={labelOf(index)}
          style={[styles.photo, styles.oneOfMany]}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Runs to the edges of the screen, so that the next photo shows there is more.
  strip: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  row: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  photo: { height: 180, borderRadius: RADIUS.card },
  oneOfMany: { width: 260 },
});
