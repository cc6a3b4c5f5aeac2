import { useSelector } from 'react-redux';
import { SwitchRow } from '../../components/SwitchRow';
import { useEdit } from '../../components/useEdit';
import { t } from '../../i18n';
import { selectSettings } from '../../redux/selectors/plan';
import { switchReminders } from '../../redux/thunks/settings';

export function RemindersRow() {
  const run = useEdit();
  const { reminderEnabled } = useSelector(selectSettings);
  const isDenied = useSelector((state) => state.device.mayNotify === false);
  return (
    <SwitchRow
      icon="bell-outline"
      title={t('settings.reminders')}
      detail={t(isDenied ? 'settings.remindersDenied' : 'settings.remindersHint')}
      value={reminderEnabled && !isDenied}
      onChange={(on) => run(switchReminders(on))}
    />
  );
}
