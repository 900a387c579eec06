import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useTone } from '../hooks/useTone';
import { phoneDate } from '../utils/words';
import { IconButton } from './ActionButton';
import { PopupSheet } from './PopupSheet';

/** Opens the platform's calendar. Dates go in and come out as plain calendar dates. */
export function CalendarButton({ label, value, min, max, onChange }) {
  const accent = useTone();
  const [isOpen, setIsOpen] = useState(false);
  const picker = {
    mode: 'date',
    value: parseISO(value),
    minimumDate: parseISO(min),
    maximumDate: parseISO(max),
    onValueChange: (event, picked) => onChange(phoneDate(picked)),
  };
  // Android's calendar is a dialog of its own; on iOS it is a view that needs a place.
  const open = () =>
    Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setIsOpen(true);

  return (
    <>
      <IconButton icon="calendar-outline" label={label} onPress={open} />
      {isOpen && (
        <PopupSheet title={label} onClose={() => setIsOpen(false)}>
          <DateTimePicker
            {...picker}
            display="inline"
            themeVariant="light"
            accentColor={accent.text}
          />
        </PopupSheet>
      )}
    </>
  );
}
