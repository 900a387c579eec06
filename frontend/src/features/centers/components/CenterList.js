import { useEffect, useMemo, useRef } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { ActionButton } from '../../../common/components/ActionButton';
import { AppText } from '../../../common/components/AppText';
import { CardList } from '../../../common/components/CardList';
import { Notice } from '../../../common/components/Notice';
import { useSteadyHandler } from '../../../common/hooks/useSteadyHandler';
import { counted } from '../../../common/utils/words';
import { COLORS, LAYOUT, SPACE } from '../../../constants/theme';
import { CityList } from '../../places/components/CityList';
import { COUNTRY, placeOf } from '../mapBounds';
import { placeChosen, sortChosen } from '../redux/searchSlice';
import { CenterRow } from './CenterRow';
import { HomeShortcuts } from './HomeShortcuts';

const NO_ROWS = [];
const SORTS = {
  distance: { title: 'Nearest first', other: 'price' },
  price: { title: 'Cheapest first', other: 'distance' },
};

function Heading({ search: { place, listings, query, sort } }) {
  const dispatch = useDispatch();
  if (!place) return <AppText variant="heading">Where do you need care?</AppText>;
  if (!listings) return null;
  if (listings.length === 0) return <AppText variant="heading">No open centers near here</AppText>;
  return (
    <View style={[LAYOUT.row, { marginVertical: -SPACE.sm }]}>
      <AppText variant="heading" style={LAYOUT.fill}>
        {query.hasNextPage ? `${listings.length}+ centers` : counted(listings.length, 'center')}
      </AppText>
      {query.isFetching && <ActivityIndicator aria-label="Updating" color={COLORS.secondary} />}
      <ActionButton
        variant="plain"
        icon="swap-vertical"
        title={SORTS[sort].title}
        onPress={() => dispatch(sortChosen(SORTS[sort].other))}
      />
    </View>
  );
}

/**
 * The results, or the way to some.
 *
 * @param pinned the listing whose pin was tapped, which leads the list, since a lowered sheet
 *   cannot be scrolled on a phone
 */
export function CenterList({ search, selectedId, pinned, onOpen, onShow, ...list }) {
  const dispatch = useDispatch();
  const scroller = useRef(null);
  const { place, sort, listings, query, isLocationOff } = search;

  const open = useSteadyHandler(onOpen);
  const show = useSteadyHandler(onShow);

  const rows = useMemo(() => {
    if (!place) return NO_ROWS;
    return pinned ? [pinned, ...(listings ?? []).filter(({ id }) => id !== pinned.id)] : listings;
  }, [place, listings, pinned]);

  useEffect(() => {
    scroller.current.scrollToOffset({ offset: 0 });
  }, [pinned?.id, place, sort]);

  return (
    <CardList
      ref={scroller}
      query={query}
      rows={rows}
      extraData={selectedId}
      renderRow={(listing) => (
        <CenterRow
          listing={listing}
          isSelected={listing.id === selectedId}
          onOpen={open}
          onShow={onShow && show}
        />
      )}
      header={
        <>
          {isLocationOff && (
            <Notice tone="warning">
              Location is off for this app. Allow it in your settings, or search an address.
            </Notice>
          )}
          {!pinned && <HomeShortcuts />}
          <Heading search={search} />
        </>
      }
      empty={
        <CityList near={place ?? placeOf(COUNTRY)} onPick={(city) => dispatch(placeChosen(city))} />
      }
      // Pulling down moves the sheet, and the results refresh by themselves.
      onRefresh={undefined}
      {...list}
    />
  );
}
