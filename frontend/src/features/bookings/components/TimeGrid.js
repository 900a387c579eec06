import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../common/components/AppText';
import { Segmented } from '../../../common/components/Segmented';
import { Tappable } from '../../../common/components/Tappable';
import { useSteadyHandler } from '../../../common/hooks/useSteadyHandler';
import { clockTime } from '../../../common/utils/words';
import { ACCENTS, COLORS, LAYOUT, RADIUS, SPACE } from '../../../constants/theme';
import { dropOffCells, pickUpCells } from '../timeCells';

const ACCENT = ACCENTS.parent;
// The screen's width that one column needs at the normal text size.
const WIDTH_PER_COLUMN = 90;
const MOST_COLUMNS = 4;

// Its props are plain values, so that a tap redraws only the cells that it changes.
const Cell = memo(function Cell({
  time,
  note,
  isPickable,
  offersOthers,
  isEdge,
  isInside,
  width,
  onPress,
}) {
  const label = `${clockTime(time)}, ${note}`;
  const timeColor = isPickable ? COLORS.title : COLORS.secondary;
  const noteColor = isInside ? ACCENT.text : COLORS.secondary;
  return (
    <View style={[styles.place, { width }]}>
      <Tappable
        aria-label={offersOthers ? `${label}. See other options` : label}
        aria-current={isEdge}
        disabled={!isPickable && !offersOthers}
        onPress={() => onPress(time)}
        style={[
          styles.cell,
          !isPickable && styles.unpickable,
          isInside && styles.inside,
          isEdge && styles.edge,
        ]}
      >
        <AppText
          variant="label"
          color={isEdge ? COLORS.onFill : timeColor}
          centered
          style={!isPickable && styles.quiet}
        >
          {clockTime(time)}
        </AppText>
        <AppText variant="caption" color={isEdge ? COLORS.onFill : noteColor} centered>
          {note}
        </AppText>
      </Tappable>
    </View>
  );
});

/** The day by the half hour. A tap sets the drop-off and the next the pick-up; a full one offers others. */
export function TimeGrid({ plan, slot, isBookable, childCount, onChange, onWanted }) {
  const [chosenEdge, setEdge] = useState('start_time');
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.min(
    Math.max(Math.floor(width / fontScale / WIDTH_PER_COLUMN), 2),
    MOST_COLUMNS,
  );
  const edge = slot.full_day ? 'start_time' : chosenEdge;
  const cells =
    edge === 'start_time' ? dropOffCells(plan, slot, childCount) : pickUpCells(plan, slot);

  const press = useSteadyHandler((time) => {
    const { change, wanted } = cells.find((cell) => cell.time === time);
    if (!change) return onWanted(wanted);
    onChange(change);
    setEdge(slot.full_day ? 'start_time' : 'end_time');
  });

  return (
    <View style={LAYOUT.stack}>
      {slot.full_day ? (
        <AppText variant="note">
          Pick a drop-off. Care runs until {clockTime(slot.end_time)}.
        </AppText>
      ) : (
        <Segmented
          label="Time to change"
          value={edge}
          onChange={setEdge}
          options={[
            { value: 'start_time', label: 'Drop-off', detail: clockTime(slot.start_time) },
            { value: 'end_time', label: 'Pick-up', detail: clockTime(slot.end_time) },
          ]}
        />
      )}
      <View style={styles.grid}>
        {cells.map((cell) => (
          <Cell
            key={cell.time}
            time={cell.time}
            note={cell.note}
            isPickable={Boolean(cell.change)}
            offersOthers={Boolean(cell.wanted)}
            width={`${100 / columns - 0.01}%`}
            isEdge={isBookable && cell.time === slot[edge]}
            isInside={isBookable && cell.time >= slot.start_time && cell.time <= slot.end_time}
            onPress={press}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs / 2 },
  place: { padding: SPACE.xs / 2 },
  cell: { flexGrow: 1, borderRadius: RADIUS.control, borderWidth: 1, borderColor: COLORS.line },
  unpickable: { backgroundColor: COLORS.muted, borderColor: COLORS.muted },
  inside: { backgroundColor: ACCENT.tint, borderColor: ACCENT.tint },
  edge: { backgroundColor: ACCENT.fill },
  quiet: { fontWeight: '400' },
});
