import { useSelector } from 'react-redux';
import { formatLongDay } from '../../i18n/format';
import { selectToday } from '../../redux/selectors/days';
import { Chips } from '../Chips';
import { usePicker } from '../sheets/usePicker';
import { PickerField } from './PickerField';
import { useField } from './useField';

/** `presets` are `{label, value}` chips for the days most often wanted. */
export function DayField({ name, label, min, max, presets, beforeChange }) {
  const { value, onChange, problem } = useField(name);
  const today = useSelector(selectToday);
  const pickDay = usePicker('DayPicker');

  function change(day) {
    beforeChange?.(day);
    onChange(day);
  }

  return (
    <>
      <PickerField
        icon="calendar"
        label={label}
        text={value && formatLongDay(value)}
        problem={problem}
        onPress={() => pickDay({ title: label, value: value ?? today, min, max, onPick: change })}
      />
      {presets && <Chips options={presets} value={value} onChange={change} />}
    </>
  );
}
