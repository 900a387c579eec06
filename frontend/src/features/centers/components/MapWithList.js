import BottomSheet, { useBottomSheet, useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { COLORS, LAYOUT, RADIUS, SHADOW, SPACE } from '../../../constants/theme';
import { CenterList } from './CenterList';
import { CenterMap } from './CenterMap';

const SNAP_POINTS = ['48%', '100%'];

function SheetBackground({ style }) {
  return <View style={[style, styles.sheet]} />;
}

function SheetHandle() {
  const { animatedIndex, snapToIndex } = useBottomSheet();
  return (
    <Pressable
      role="button"
      aria-label="Raise or lower the list"
      hitSlop={SPACE.md}
      style={styles.handle}
      onPress={() => snapToIndex(animatedIndex.get() < 0.5 ? 1 : 0)}
    >
      <View style={styles.grip} />
    </Pressable>
  );
}

/** The map, with `children` over it, and the list on a sheet that pulls up from below. */
export function MapWithList({ map, listProps, children }) {
  const sheet = useRef(null);
  const scrollable = useBottomSheetScrollableCreator();

  function showOnMap(listing) {
    map.show(listing);
    sheet.current.snapToIndex(0);
  }

  return (
    <View style={LAYOUT.fill}>
      <View style={styles.map}>
        <CenterMap {...map.mapProps} />
        <View style={styles.overlay}>{children}</View>
      </View>
      <BottomSheet
        ref={sheet}
        snapPoints={SNAP_POINTS}
        enableDynamicSizing={false}
        animateOnMount={false}
        // As one accessible element it would hide its rows from a screen reader.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        <CenterList
          {...listProps}
          selectedId={map.selectedId}
          pinned={map.pinned}
          onShow={showOnMap}
          renderScrollComponent={scrollable}
          contentContainerStyle={styles.list}
        />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  // It reaches just under the sheet's rounded corners.
  map: { height: '54%' },
  overlay: { position: 'absolute', top: 0, left: 0, maxWidth: '100%' },
  sheet: {
    ...SHADOW.raised,
    borderTopLeftRadius: RADIUS.pill,
    borderTopRightRadius: RADIUS.pill,
    backgroundColor: COLORS.screen,
  },
  handle: { alignItems: 'center', padding: SPACE.md },
  grip: { width: 36, height: SPACE.xs, borderRadius: SPACE.xs, backgroundColor: COLORS.outline },
  list: { padding: SPACE.lg, paddingTop: SPACE.xs, userSelect: 'none' },
});
