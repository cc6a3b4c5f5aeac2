import { useSelector } from 'react-redux';
import { PickerField } from '../../components/form/PickerField';
import { useField } from '../../components/form/useField';
import { usePicker } from '../../components/sheets/usePicker';
import { t } from '../../i18n';
import { formatTime } from '../../i18n/format';

export function ReminderField() {
  const { value, onChange } = useField('reminderTime');
  const pickTime = usePicker('TimePicker');
  const isDenied = useSelector((state) => state.device.mayNotify === false);
  const label = t('actionEditor.reminderTime');
  return (
    <PickerField
      icon="bell-outline"
      label={label}
      text={value && formatTime(value)}
      problem={value && isDenied && t('settings.remindersDenied')}
      onPress={() => pickTime({ title: label, value: value ?? '09:00', onPick: onChange })}
      onClear={() => onChange(null)}
    />
  );
}
