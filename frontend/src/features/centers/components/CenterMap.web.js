import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServerSettingsQuery } from '../../../api/serviceApi';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { COLORS } from '../../../constants/theme';
import { pinLook } from '../listingWords';

export const HAS_MAP = true;

// Its own stacking context keeps Leaflet's layers under the sheet.
const SURFACE = { flex: 1, zIndex: 0, background: COLORS.mapWater };

/** The same interface as the phone's map, drawn by Leaflet, which loads only once it is needed. */
export function CenterMap({ focus, place, pins, selectedId, ...handlers }) {
  const surface = useRef(null);
  const [leaflet, setLeaflet] = useState(null);
  const [map, setMap] = useState(null);
  const isOnline = useIsOnline();
  const tileUrl = useServerSettingsQuery().data?.map_tile_url;
  const handle = useEffectEvent((name, value) => handlers[name](value));

  // Offline the download fails, and is tried again on coming back.
  useEffect(() => {
    if (isOnline) import('../leafletMap.web').then(setLeaflet, () => {});
  }, [isOnline]);

  useEffect(() => {
    if (!leaflet) return undefined;
    const created = leaflet.createMap(surface.current, (name, value) => handle(name, value));
    setMap(created);
    return created.remove;
  }, [leaflet]);

  useEffect(() => map?.show(focus), [map, focus]);
  useEffect(() => (tileUrl ? map?.addTiles(tileUrl) : undefined), [map, tileUrl]);
  useEffect(() => (place ? map?.markPlace(place) : undefined), [map, place]);
  useEffect(
    () => map?.addPins(pins.map((pin) => ({ pin, look: pinLook(pin, pin.id === selectedId) }))),
    [map, pins, selectedId],
  );

  return <div ref={surface} role="region" aria-label="Map of centers" style={SURFACE} />;
}
