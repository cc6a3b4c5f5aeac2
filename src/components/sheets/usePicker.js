import { FIRST_DAY, LAST_DAY } from '../../../core/days';
import { useServices } from '../../services/context';
import { useCloseSheet, useOpenSheet } from './SheetHost';

const LIMITS = { DayPicker: { min: FIRST_DAY, max: LAST_DAY }, TimePicker: {} };

function OpenPicker({ name, onPick, ...props }) {
  const close = useCloseSheet();
  const Picker = useServices().pickers[name];

  function closeAndPick(value) {
    close();
    onPick(value);
  }

  return <Picker {...props} onPick={closeAndPick} onDismiss={close} />;
}

/** For 'DayPicker' or 'TimePicker', gives `pick({title, value, min, max, onPick})`. */
export function usePicker(name) {
  const openSheet = useOpenSheet();
  return ({ min = LIMITS[name].min, max = LIMITS[name].max, ...props }) =>
    openSheet(<OpenPicker name={name} min={min} max={max} {...props} />);
}
