import { useServices } from '../../services/context';
import { useCloseSheet, useOpenSheet } from './SheetHost';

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
  return (props) => openSheet(<OpenPicker name={name} {...props} />);
}
