import { useSelector } from 'react-redux';
import { timeAtHour } from '../../../core/days';
import { LATEST_DAY_START } from '../../../core/records';
import { RadioRows } from '../../components/RadioRows';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/sheets/Sheet';
import { useCloseSheet, useOpenSheet } from '../../components/sheets/SheetHost';
import { useEdit, useEditGuard } from '../../components/useEdit';
import { t } from '../../i18n';
import { formatTime } from '../../i18n/format';
import { selectSettings } from '../../redux/selectors/plan';
import { changeSetting } from '../../redux/thunks/settings';

const formatHour = (hour) => formatTime(timeAtHour(hour));

function DayStartSheet({ hour }) {
  const run = useEdit();
  const close = useCloseSheet();
  const options = Array.from({ length: LATEST_DAY_START + 1 }, (_, value) => ({
    value,
    label: formatHour(value),
  }));
  return (
    <Sheet title={t('settings.dayStart')} body={t('settings.dayStartHint')}>
      <RadioRows
        options={options}
        value={hour}
        onChange={(value) => run(changeSetting('dayStartHour', value)).then(close)}
      />
    </Sheet>
  );
}

export function DayStartRow() {
  const openSheet = useOpenSheet();
  const ifEditable = useEditGuard();
  const { dayStartHour } = useSelector(selectSettings);
  return (
    <Row
      icon="weather-sunset-up"
      title={t('settings.dayStart')}
      detail={formatHour(dayStartHour)}
      onPress={() => ifEditable(() => openSheet(<DayStartSheet hour={dayStartHour} />))}
    />
  );
}
