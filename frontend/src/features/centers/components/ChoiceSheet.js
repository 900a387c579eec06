import { toMinutes } from '#rules/calendar';
import { MINIMUM_MINUTES, slotMinutes, STEP_TIMES, stepAtOrAfter } from '#rules/slots';
import { ActionButton } from '../../../common/components/ActionButton';
import { AppText } from '../../../common/components/AppText';
import { OptionStrip } from '../../../common/components/OptionStrip';
import { PopupSheet } from '../../../common/components/PopupSheet';
import { clockTime } from '../../../common/utils/words';
import { ChildChips, DateStrip, KindOfCare } from './ChoiceControls';

const DAY_END = STEP_TIMES.at(-1);

const toOptions = (times) => times.map((value) => ({ value, label: clockTime(value) }));
const isLongEnough = (start_time, end_time) =>
  slotMinutes({ start_time, end_time }) >= MINIMUM_MINUTES;

const STARTS = toOptions(STEP_TIMES.filter((time) => isLongEnough(time, DAY_END)));

/** Who, and when, for the search on Home. Each change applies at once. */
export function ChoiceSheet({ family, choice, today, onChange, onClose }) {
  const moveStart = (start_time) =>
    onChange({
      start_time,
      end_time: stepAtOrAfter(toMinutes(start_time) + slotMinutes(choice)) ?? DAY_END,
    });

  return (
    <PopupSheet
      title="Who and when"
      onClose={onClose}
      footer={<ActionButton title="Show centers" onPress={onClose} />}
    >
      <ChildChips
        family={family}
        chosenIds={choice.child_ids}
        onChange={onChange}
        onLeave={onClose}
      />
      <DateStrip today={today} date={choice.date} onChange={onChange} />
      <KindOfCare isFullDay={choice.full_day} onChange={onChange} />
      {choice.full_day ? (
        <AppText variant="note">
          From opening to closing, at the day price. You can set a later drop-off when you book.
        </AppText>
      ) : (
        <>
          <AppText variant="label">Drop-off</AppText>
          <OptionStrip
            label="Drop-off"
            options={STARTS}
            value={choice.start_time}
            onChange={moveStart}
          />
          <AppText variant="label">Pick-up</AppText>
          <OptionStrip
            label="Pick-up"
            options={toOptions(STEP_TIMES.filter((time) => isLongEnough(choice.start_time, time)))}
            value={choice.end_time}
            onChange={(end_time) => onChange({ end_time })}
          />
        </>
      )}
    </PopupSheet>
  );
}
