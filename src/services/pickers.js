import DateTimePicker from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../components/Button';
import { Sheet } from '../components/sheets/Sheet';
import { t } from '../i18n';

// The pickers work in the device's own zone. Noon is a time that every day has.
const dateOf = (day) => day && DateTime.fromISO(`${day}T12:00`).toJSDate();

/** Android's picker is a dialog with its own buttons. */
function AndroidPicker({ title, onPick, ...props }) {
  return (
    <DateTimePicker {...props} firstDayOfWeek={1} onValueChange={(event, date) => onPick(date)} />
  );
}

function IosPicker({ title, value, onPick, onDismiss, ...props }) {
  const [date, setDate] = useState(value);
  return (
    <Sheet title={title}>
      <DateTimePicker
        {...props}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        onValueChange={(event, picked) => setDate(picked)}
      />
      <Button label={t('common.done')} onPress={() => onPick(date)} />
    </Sheet>
  );
}

const Picker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

function DayPicker({ value, min, max, onPick, ...props }) {
  return (
    <Picker
      {...props}
      mode="date"
      value={dateOf(value)}
      minimumDate={dateOf(min)}
      maximumDate={dateOf(max)}
      onPick={(date) => onPick(DateTime.fromJSDate(date).toISODate())}
    />
  );
}

function TimePicker({ value, onPick, ...props }) {
  return (
    <Picker
      {...props}
      mode="time"
      value={DateTime.fromISO(`2023-01-15T${value}`).toJSDate()}
      onPick={(date) => onPick(DateTime.fromJSDate(date).toISOTime().slice(0, 5))}
    />
  );
}

export const pickers = { DayPicker, TimePicker };
