import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { usePinsQuery } from '../api/centersApi';
import {
  boundsAround,
  boundsShowing,
  COUNTRY,
  onGlobe,
  padded,
  placeOf,
  showsOtherArea,
} from '../mapBounds';
import { REFRESH_SPOTS } from './useCenterSearch';

const NO_PINS = [];
const CLOSE_UP_KM = 0.15;
const SAME_BUILDING_DEGREES = 0.0001;

const isOneAddress = ({ south, north, west, east }) =>
  Math.max(north - south, east - west) < SAME_BUILDING_DEGREES;

/** What the map shows, and which center is selected on it and in the list. */
export function useMapView({ place, params, query, listings }, { onOpen, onSearchAt }) {
  const [focus, setFocus] = useState(place ? boundsAround(place, place.radius_km) : COUNTRY);
  const [framedPlace, setFramedPlace] = useState(null);
  const [{ view, focusThen }, setRest] = useState({});
  const [selection, setSelection] = useState(null);
  const pinsQuery = usePinsQuery(
    view && params ? { ...view, ...params } : skipToken,
    REFRESH_SPOTS,
  );
  const pins = (pinsQuery.error ? pinsQuery.currentData : pinsQuery.data) ?? NO_PINS;
  const ownPin = (id) => pins.find((pin) => pin.id === id && pin.count === 1);

  // A new place is framed once its results are in. A searched area is in view already.
  if (place !== framedPlace && query.currentData) {
    setFramedPlace(place);
    setSelection(null);
    if (!place.radius_km) setFocus(boundsShowing(place, listings));
  }

  function handlePinPress(pin) {
    if (pin.count === 1) {
      if (pin.id === selection?.id || !place) onOpen(pin);
      else setSelection({ id: pin.id, byPin: true });
    } else if (!place || isOneAddress(pin.bounds)) {
      // No zoom would part these, or there is no list yet to show them in.
      onSearchAt({ label: 'Map area', lat: pin.lat, lng: pin.lng });
    } else {
      setFocus(padded(pin.bounds));
    }
  }

  // A row that came to the top by its pin stays there when it is tapped.
  const select = ({ id }) => setSelection((before) => (before?.id === id ? before : { id }));

  /** Selects a row's pin, closing in on it if it is out of view or inside a cluster. */
  function show(listing) {
    select(listing);
    if (!ownPin(listing.id)) setFocus(boundsAround(listing, CLOSE_UP_KM));
  }

  const isAtRest = focusThen === focus && place === framedPlace;
  return {
    selectedId: selection?.id,
    pinned: selection?.byPin ? ownPin(selection.id) : undefined,
    movedTo: isAtRest && showsOtherArea(view, place) ? placeOf(view) : null,
    select,
    show,
    mapProps: {
      focus,
      place,
      pins,
      selectedId: selection?.id,
      onPinPress: handlePinPress,
      onViewChange: (bounds) => setRest({ view: onGlobe(bounds), focusThen: focus }),
    },
  };
}
