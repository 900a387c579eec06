// The web's map: bundled state outlines, which are blank at street zoom, so pins carry their names
// and rings show distance. Each `add…` and `mark…` gives the function that takes it off again.
import * as L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { feature } from 'topojson-client';
import atlas from 'us-atlas/states-10m.json';
import { METRES_PER_MILE } from '../../common/utils/words';
import { COLORS, RADIUS, SHADOW, SIZE, TYPE } from '../../constants/theme';

const RING_MILES = [0.5, 1, 2, 5, 10];
const PIN_SIZE = [64, SIZE.touch];
const FONT = '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';
// The outlines are too coarse to say what is land at street zoom.
const COARSEST_STREET_ZOOM = 9;

/** Names come from centers, so they are set as text and never parsed as HTML. */
function element(text, style) {
  const node = document.createElement('div');
  node.textContent = text;
  Object.assign(node.style, { fontFamily: FONT, whiteSpace: 'nowrap', textAlign: 'center' }, style);
  return node;
}

const CAPTION = { fontSize: '11px', lineHeight: '14px', color: COLORS.secondary };

function pinIcon({ name, offer }, { text, color, fill, edge }) {
  const html = element('', { display: 'flex', flexDirection: 'column', alignItems: 'center' });
  html.append(
    element(text, {
      ...SHADOW.card,
      color,
      background: fill,
      border: `2px solid ${edge}`,
      borderRadius: `${RADIUS.pill}px`,
      padding: '2px 8px',
      fontSize: `${TYPE.label.fontSize}px`,
      fontWeight: TYPE.label.fontWeight,
    }),
    element(name ?? (offer ? '' : 'centers'), {
      ...CAPTION,
      maxWidth: '76px',
      overflow: 'hidden',
      textOverflow: 'ellipsis',
    }),
  );
  return L.divIcon({ html, className: '', iconSize: PIN_SIZE, iconAnchor: [PIN_SIZE[0] / 2, 14] });
}

function ring(place, distance) {
  const radius = distance * METRES_PER_MILE;
  const top = L.latLng(place)
    .toBounds(2 * radius)
    .getNorth();
  const icon = L.divIcon({
    html: element(`${distance} mi`, CAPTION),
    className: '',
    iconSize: [40, 0],
  });
  return [
    L.circle(place, {
      radius,
      color: COLORS.outline,
      weight: 1,
      dashArray: '2 5',
      fill: false,
      interactive: false,
    }),
    L.marker([top, place.lng], { icon, interactive: false, keyboard: false, zIndexOffset: -1000 }),
  ];
}

/** @param tell is called with the name of one of CenterMap's handlers, and its argument */
export function createMap(surface, tell) {
  const map = L.map(surface, {
    zoomControl: false,
    attributionControl: false,
    zoomSnap: 0.25,
    minZoom: 2,
    maxZoom: 19,
  });
  const style = { color: COLORS.outline, weight: 0.5, fillColor: COLORS.mapLand, fillOpacity: 1 };
  const outlines = L.geoJSON(feature(atlas, atlas.objects.states), { style, interactive: false });
  let unshown = null;

  function add(layers) {
    const group = L.layerGroup(layers).addTo(map);
    return () => void group.remove();
  }

  /** A map on a hidden screen has no size, so what it should show waits for one. */
  function fitSurface() {
    if (surface.clientHeight === 0) return;
    map.invalidateSize();
    if (unshown) map.fitBounds(unshown, { animate: false });
    unshown = null;
  }

  map.setView([0, 0], 2).addLayer(outlines);
  map.on('moveend', () => {
    surface.style.background =
      map.getZoom() < COARSEST_STREET_ZOOM ? COLORS.mapWater : COLORS.mapLand;
    const view = map.getBounds();
    tell('onViewChange', {
      south: view.getSouth(),
      north: view.getNorth(),
      west: view.getWest(),
      east: view.getEast(),
    });
  });
  const resizing = new ResizeObserver(fitSurface);
  resizing.observe(surface);

  return {
    show({ south, north, west, east }) {
      unshown = L.latLngBounds([south, west], [north, east]);
      fitSurface();
    },

    addTiles(url) {
      outlines.remove();
      return add([L.tileLayer(url, { referrerPolicy: 'origin' })]);
    },

    markPlace: (place) =>
      add([
        ...RING_MILES.flatMap((distance) => ring(place, distance)),
        L.circleMarker(place, {
          radius: 7,
          color: COLORS.card,
          fillColor: COLORS.title,
          fillOpacity: 1,
          interactive: false,
        }),
      ]),

    addPins: (pins) =>
      add(
        pins.map(({ pin, look }) =>
          L.marker([pin.lat, pin.lng], {
            icon: pinIcon(pin, look),
            zIndexOffset: look.layer * 1000,
            autoPanOnFocus: false,
          })
            .on('add', ({ target }) => target.getElement().setAttribute('aria-label', look.label))
            .on('click keypress', () => tell('onPinPress', pin)),
        ),
      ),

    remove() {
      resizing.disconnect();
      map.remove();
    },
  };
}
