import * as Location from 'expo-location';

const RECENT_MS = 5 * 60_000;

/** Where the phone is, as a place, or null if it may not or cannot say. */
export async function devicePlace() {
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
    return { label: 'Your location', lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
}
