import { View } from 'react-native';
import { AppText } from '../../../common/components/AppText';
import { InfoRow } from '../../../common/components/InfoRow';
import { FailureNotice } from '../../../common/components/Notice';
import { QueryState } from '../../../common/components/QueryState';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { dayName, miles, money, timeRange } from '../../../common/utils/words';
import { LAYOUT } from '../../../constants/theme';
import { spotsStatus } from '../../centers/listingWords';
import { useAlternativesQuery } from '../api/bookingsApi';
import { useHold } from '../hooks/useHold';

export const OTHERS_TITLE = 'These have room';

const hoursOf = ({ start_time, end_time }) => timeRange(start_time, end_time);

const KINDS = {
  same_day: {
    title: 'Other times that day',
    icon: 'time-outline',
    name: hoursOf,
    detail: ({ date }) => dayName(date),
  },
  next_days: {
    title: 'The next days',
    icon: 'calendar-outline',
    name: ({ date }) => dayName(date),
    detail: hoursOf,
  },
  nearby: {
    title: 'Nearby centers',
    icon: 'location-outline',
    name: ({ center_name }) => center_name,
    detail: (option) => `${miles(option.distance_m)} away · ${hoursOf(option)}`,
  },
};

/**
 * What has room in place of a slot that has none. One tap holds it.
 *
 * @param wanted `{center_id, child_ids, date, full_day, start_time, end_time}`
 * @param replacedBy gives the ids of the holds that an option takes the place of
 */
export function Alternatives({ wanted, replacedBy, onHeld }) {
  const query = useAlternativesQuery(wanted);
  const { hold, error, isHolding } = useHold(onHeld);
  const isOnline = useIsOnline();
  if (!query.currentData) return <QueryState query={query} />;

  function take(option) {
    const { center_id, date, full_day, start_time, end_time, price_cents } = option;
    const slot = { center_id, date, full_day, start_time, end_time };
    hold({
      ...slot,
      child_ids: wanted.child_ids,
      expected_price_cents: price_cents,
      replaces: replacedBy?.(option),
    });
  }

  const kinds = Object.entries(KINDS).filter(([kind]) => query.currentData[kind].length > 0);
  return (
    <>
      <FailureNotice error={error} />
      {kinds.length === 0 && (
        <AppText>Nothing near this has room. Try fewer hours, or search another area.</AppText>
      )}
      {kinds.map(([kind, { title, icon, name, detail }]) => (
        <View key={kind} role="group" aria-label={title} style={LAYOUT.stack}>
          <AppText variant="label">{title}</AppText>
          {query.currentData[kind].map((option, index) => (
            <InfoRow
              key={index}
              icon={icon}
              title={name(option)}
              detail={`${detail(option)} · ${spotsStatus(option.spots).label}`}
              disabled={isHolding || !isOnline}
              onPress={() => take(option)}
            >
              <AppText variant="strong">
                {money(option.price_cents, option.currency, { brief: true })}
              </AppText>
            </InfoRow>
          ))}
        </View>
      ))}
    </>
  );
}
