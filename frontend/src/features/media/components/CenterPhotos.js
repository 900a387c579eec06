import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../common/components/AppText';
import { Icon } from '../../../common/components/Icon';
import { useTone } from '../../../common/hooks/useTone';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useCenterPhotosQuery } from '../api/mediaApi';
import { PrivatePhoto } from './PrivatePhoto';

const TOYS = ['balloon-outline', 'color-palette-outline', 'sunny-outline'];

function Placeholder({ isEmpty }) {
  const { icon, text, tint } = useTone();
  return (
    <View style={[styles.placeholder, { backgroundColor: tint }]}>
      <View style={styles.row}>
        {TOYS.map((name) => (
          <Icon key={name} name={name} size={32} color={icon} />
        ))}
      </View>
      {isEmpty && (
        <AppText variant="note" color={text}>
          No photos yet
        </AppText>
      )}
    </View>
  );
}

/** A center's photos in a row that scrolls, or a drawing in their place. */
export function CenterPhotos({ centerId }) {
  const { currentData: photos } = useCenterPhotosQuery(centerId);
  const labelOf = (index) => `Photo ${index + 1} of ${photos.length} of the center`;
  if (!photos?.length) return <Placeholder isEmpty={Boolean(photos)} />;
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
  placeholder: {
    minHeight: 110,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  row: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  photo: { height: 180, borderRadius: RADIUS.card },
  oneOfMany: { width: 260 },
});
