import { StyleSheet, View } from 'react-native';
import { AGE_GROUPS, ageInMonths, roomTakesAge } from '#rules/age';
import { AppText } from '../../../common/components/AppText';
import { Card } from '../../../common/components/Card';
import { StatusPill } from '../../../common/components/StatusPill';
import { firstName, listed, money } from '../../../common/utils/words';
import { COLORS, LAYOUT, SPACE } from '../../../constants/theme';

function ageBand({ min_months, max_months }) {
  const inYears = max_months > 24 && min_months % 12 === 0 && max_months % 12 === 0;
  return inYears
    ? `${min_months / 12} to under ${max_months / 12} years`
    : `${min_months} to under ${max_months} months`;
}

function Room({ room, fitting }) {
  const { label } = AGE_GROUPS[room.age_group];
  const isNamedForGroup = [label.toLowerCase(), room.age_group].includes(room.name.toLowerCase());
  return (
    <View role="listitem" style={styles.room}>
      <View style={[LAYOUT.fill, styles.about]}>
        <AppText variant="strong">{isNamedForGroup ? label : `${label}: ${room.name}`}</AppText>
        <AppText variant="note">{ageBand(room)}</AppText>
        {fitting.length > 0 && (
          <StatusPill
            icon="happy-outline"
            label={`For ${listed(fitting.map(({ name }) => firstName(name)))}`}
          />
        )}
      </View>
      <View style={styles.prices}>
        <AppText variant="strong">{money(room.price_hour_cents, room.currency)} / hour</AppText>
        <AppText variant="note">{money(room.price_day_cents, room.currency)} / day</AppText>
      </View>
    </View>
  );
}

/** The rooms from youngest, with both prices and which of the family each takes on a date. */
export function RoomPrices({ rooms, family, date }) {
  return (
    <Card title="Rooms and prices">
      <View role="list" style={LAYOUT.stack}>
        {rooms.map((room) => (
          <Room
            key={room.id}
            room={room}
            fitting={family.filter((child) =>
              roomTakesAge(room, ageInMonths(child.birth_date, date)),
            )}
          />
        ))}
      </View>
      <AppText variant="caption">Hourly care never costs more than the day price.</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  room: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: COLORS.line,
  },
  about: { alignItems: 'flex-start', gap: SPACE.xs },
  prices: { alignItems: 'flex-end', gap: SPACE.xs, maxWidth: '50%' },
});
