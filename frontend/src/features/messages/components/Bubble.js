import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../common/components/AppText';
import { useTone } from '../../../common/hooks/useTone';
import { pastDay, phoneTime } from '../../../common/utils/moments';
import { COLORS, LAYOUT, RADIUS, SHADOW, SPACE } from '../../../constants/theme';

/**
 * One message, under the name of its day if it is that day's first.
 *
 * @param isOurs whether the reader's side wrote it, which for staff includes a colleague
 */
export function Bubble({ message, earlier, isOurs, author }) {
  const accent = useTone();
  const day = pastDay(message.created_at);
  return (
    <View style={styles.item}>
      {(!earlier || pastDay(earlier.created_at) !== day) && (
        <AppText variant="caption" centered>
          {day}
        </AppText>
      )}
      <View style={[styles.side, isOurs && styles.ours]}>
        <View style={[styles.bubble, isOurs && { backgroundColor: accent.fill }]}>
          <AppText selectable color={isOurs && COLORS.onFill}>
            {message.body}
          </AppText>
        </View>
        <AppText variant="caption">{`${author} · ${phoneTime(message.created_at)}`}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACE.md, paddingTop: SPACE.md },
  side: { ...LAYOUT.tight, maxWidth: '82%', alignSelf: 'flex-start', alignItems: 'flex-start' },
  ours: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    ...SHADOW.card,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.card,
  },
});
