import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../common/components/ActionButton';
import { AppText } from '../../../common/components/AppText';
import { Card } from '../../../common/components/Card';
import { StatusPill } from '../../../common/components/StatusPill';
import { Tappable } from '../../../common/components/Tappable';
import { miles, timeRange } from '../../../common/utils/words';
import { COLORS, LAYOUT, SPACE, TYPE } from '../../../constants/theme';
import { listingWords } from '../listingWords';

/** A center that cannot take the booking loses its card and its price, and says why. */
export const CenterRow = memo(function CenterRow({ listing, isSelected, onOpen, onShow }) {
  const { name, address, distance_m, open_time, close_time } = listing;
  const { price, priceNote, status } = listingWords(listing);

  return (
    <Card style={[styles.card, !price && styles.steppedBack, isSelected && styles.selected]}>
      <Tappable aria-current={isSelected} style={styles.main} onPress={() => onOpen(listing)}>
        <View style={[LAYOUT.fill, LAYOUT.tight]}>
          <AppText
            variant="strong"
            numberOfLines={2}
            color={price ? COLORS.title : COLORS.secondary}
          >
            {name}
          </AppText>
          <AppText variant="note" numberOfLines={1}>
            {distance_m === undefined ? address : `${miles(distance_m)} · ${address}`}
          </AppText>
          <View style={LAYOUT.wrap}>
            {status && <StatusPill {...status} />}
            <AppText variant="caption">{timeRange(open_time, close_time, { brief: true })}</AppText>
          </View>
        </View>
        <View style={styles.price}>
          {price && (
            <AppText variant="strong" style={TYPE.heading}>
              {price}
            </AppText>
          )}
          {price && <AppText variant="caption">{priceNote}</AppText>}
        </View>
      </Tappable>
      {onShow && (
        <IconButton
          icon={isSelected ? 'location' : 'location-outline'}
          label={`Show ${name} on the map`}
          style={styles.locate}
          onPress={() => onShow(listing)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, borderWidth: 2, borderColor: 'transparent' },
  steppedBack: { backgroundColor: COLORS.screen, borderColor: COLORS.line, boxShadow: 'none' },
  selected: { borderColor: COLORS.title },
  main: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.md },
  price: { minWidth: 36, minHeight: 76, alignItems: 'flex-end' },
  locate: { position: 'absolute', right: 0, bottom: 0 },
});
