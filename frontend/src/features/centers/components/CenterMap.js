import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { AppText } from '../../../common/components/AppText';
import { COLORS, LAYOUT, RADIUS, SIZE, SPACE } from '../../../constants/theme';
import { pinLook } from '../listingWords';

/** Google's map crashes an Android build that has no key. Expo Go brings its own. */
export const HAS_MAP =
  Platform.OS !== 'android' ||
  Constants.executionEnvironment === 'storeClient' ||
  Constants.expoConfig.extra.hasAndroidMapsKey;

const toRegion = ({ south, north, west, east }) => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

const toBounds = ({ latitude, longitude, latitudeDelta, longitudeDelta }) => ({
  south: latitude - latitudeDelta / 2,
  north: latitude + latitudeDelta / 2,
  west: longitude - longitudeDelta / 2,
  east: longitude + longitudeDelta / 2,
});

const CENTERED = { x: 0.5, y: 0.5 };
const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

function Pin({ pin, look, onPress }) {
  return (
    <Marker
      coordinate={coordinateOf(pin)}
      anchor={CENTERED}
      zIndex={look.layer}
      accessibilityLabel={look.label}
      onPress={() => onPress(pin)}
    >
      <View style={styles.target}>
        <View style={[styles.pin, { backgroundColor: look.fill, borderColor: look.edge }]}>
          <AppText variant="label" color={look.color} allowFontScaling={false}>
            {look.text}
          </AppText>
        </View>
      </View>
    </Marker>
  );
}

/**
 * @param focus the bounds to show; the map moves whenever it is a new object
 * @param onViewChange is given the bounds in view each time the map comes to rest
 */
export function CenterMap({ focus, place, pins, selectedId, onPinPress, onViewChange }) {
  const map = useRef(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) map.current.animateToRegion(toRegion(focus));
  }, [focus, isReady]);

  return (
    <MapView
      ref={map}
      style={LAYOUT.fill}
      initialRegion={toRegion(focus)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => onViewChange(toBounds(region))}
    >
      {place && (
        <Marker coordinate={coordinateOf(place)} anchor={CENTERED} accessibilityLabel={place.label}>
          <View style={styles.place} />
        </Marker>
      )}
      {pins.map((pin) => (
        <Pin
          key={pin.id}
          pin={pin}
          look={pinLook(pin, pin.id === selectedId)}
          onPress={onPinPress}
        />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
  place: {
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: 3,
    borderColor: COLORS.card,
    backgroundColor: COLORS.title,
  },
});
