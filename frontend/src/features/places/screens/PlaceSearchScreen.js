import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { LIMITS } from '#rules/limits';
import { IconButton } from '../../../common/components/ActionButton';
import { Card } from '../../../common/components/Card';
import { EmptyView } from '../../../common/components/EmptyView';
import { InfoRow } from '../../../common/components/InfoRow';
import { FailureNotice } from '../../../common/components/Notice';
import { QueryState } from '../../../common/components/QueryState';
import { ScreenFrame } from '../../../common/components/ScreenFrame';
import { TextField } from '../../../common/components/TextField';
import { useSettled } from '../../../common/hooks/useSettled';
import { LAYOUT } from '../../../constants/theme';
import { placeChosen } from '../../centers/redux/searchSlice';
import {
  useForgetPlaceMutation,
  useLazyPlacesQuery,
  usePlacesQuery,
  useSavedPlacesQuery,
} from '../api/placesApi';
import { SavePlaceSheet } from '../components/SavePlaceSheet';
import { placeIcon } from '../placeIcon';

const TYPING_PAUSE_MS = 200;

function PlaceRows({ title, places, iconOf, onPick, actionOf }) {
  return (
    <Card title={title}>
      {places.map((place, index) => (
        <View key={index} style={LAYOUT.row}>
          <InfoRow
            icon={iconOf(place.label)}
            title={place.name ?? place.label}
            detail={place.address}
            style={[LAYOUT.row, LAYOUT.fill]}
            onPress={() => onPick(place)}
          >
            {false}
          </InfoRow>
          <IconButton {...actionOf(place)} />
        </View>
      ))}
    </Card>
  );
}

function SavedPlaces({ onPick }) {
  const { data: places = [] } = useSavedPlacesQuery();
  const [forgetPlace, { error }] = useForgetPlaceMutation();
  if (places.length === 0) {
    return (
      <EmptyView icon="search" title="Search near any place">
        Type a street, a city, a ZIP code or a center’s name. Save Home and Work to search there in
        one tap.
      </EmptyView>
    );
  }
  return (
    <>
      <FailureNotice error={error} />
      <PlaceRows
        title="Saved places"
        places={places}
        iconOf={placeIcon}
        onPick={onPick}
        actionOf={({ id, label }) => ({
          icon: 'trash-outline',
          label: `Forget ${label}`,
          onPress: () => forgetPlace(id),
        })}
      />
    </>
  );
}

function Matches({ query, onPick }) {
  const [toSave, setToSave] = useState(null);
  if (!query.data || query.error) return <QueryState query={query} />;
  if (query.data.length === 0) {
    return (
      <EmptyView icon="map-outline" title="No centers match that">
        Try a nearby ZIP code or the city, or move the map there and tap “Search this area”.
      </EmptyView>
    );
  }
  return (
    <>
      <PlaceRows
        places={query.data}
        iconOf={() => 'location-outline'}
        onPick={onPick}
        actionOf={(place) => ({
          icon: 'bookmark-outline',
          label: `Save ${place.label}`,
          onPress: () => setToSave(place),
        })}
      />
      {toSave && <SavePlaceSheet place={toSave} onClose={() => setToSave(null)} />}
    </>
  );
}

export function PlaceSearchScreen({ navigation }) {
  const dispatch = useDispatch();
  const [text, setText] = useState('');
  const typed = useSettled(text.trim(), TYPING_PAUSE_MS);
  const query = usePlacesQuery(typed || skipToken);
  const [findPlaces] = useLazyPlacesQuery();

  function pick(place) {
    dispatch(placeChosen(place));
    navigation.popTo('Tabs');
  }

  async function pickBestMatch() {
    const best = text.trim() && (await findPlaces(text.trim())).data?.[0];
    if (best) pick(best);
  }

  return (
    <ScreenFrame>
      <TextField
        name="Address, city or ZIP code"
        placeholder="Address, city or ZIP code"
        autoFocus
        autoComplete="street-address"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.searchLength}
        value={text}
        onChangeText={setText}
        onSubmitEditing={pickBestMatch}
      />
      {typed ? <Matches query={query} onPick={pick} /> : <SavedPlaces onPick={pick} />}
    </ScreenFrame>
  );
}
