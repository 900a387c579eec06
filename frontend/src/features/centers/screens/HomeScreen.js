import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { OfflineBanner } from '../../../common/components/OfflineBanner';
import { LAYOUT } from '../../../constants/theme';
import { SavePlaceSheet } from '../../places/components/SavePlaceSheet';
import { CenterList } from '../components/CenterList';
import { HAS_MAP } from '../components/CenterMap';
import { ChoiceSheet } from '../components/ChoiceSheet';
import { HomeHeader } from '../components/HomeHeader';
import { MapButtons } from '../components/MapButtons';
import { MapWithList } from '../components/MapWithList';
import { useCenterSearch } from '../hooks/useCenterSearch';
import { useMapView } from '../hooks/useMapView';
import { choiceChanged, placeChosen } from '../redux/searchSlice';

export function HomeScreen({ navigation }) {
  const dispatch = useDispatch();
  const [isChoosing, setIsChoosing] = useState(false);
  const [toSave, setToSave] = useState(null);
  const search = useCenterSearch();
  const searchAt = (place) => dispatch(placeChosen(place));
  const openCenter = ({ id }) => navigation.navigate('CenterDetail', { centerId: id });
  const map = useMapView(search, { onOpen: openCenter, onSearchAt: searchAt });

  const inView = map.movedTo ?? search.place;
  const buttons = (
    <MapButtons
      onSearchArea={map.movedTo && (() => searchAt(map.movedTo))}
      onPick={searchAt}
      onSave={inView && (() => setToSave(inView))}
    />
  );
  const listProps = {
    search,
    onOpen(listing) {
      map.select(listing);
      openCenter(listing);
    },
  };

  return (
    <View style={LAYOUT.fill}>
      <HomeHeader search={search} onLocate={search.locate} onChoose={() => setIsChoosing(true)} />
      <OfflineBanner />
      {HAS_MAP ? (
        <MapWithList map={map} listProps={listProps}>
          {buttons}
        </MapWithList>
      ) : (
        <>
          {buttons}
          <CenterList {...listProps} />
        </>
      )}
      {isChoosing && (
        <ChoiceSheet
          family={search.family ?? []}
          choice={search.choice}
          today={search.today}
          onChange={(change) => dispatch(choiceChanged(change))}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {toSave && <SavePlaceSheet place={toSave} onClose={() => setToSave(null)} />}
    </View>
  );
}
