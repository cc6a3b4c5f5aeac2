import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { addDays, WEEKDAYS } from '../../../core/days';
import { Chip } from '../../components/Chips';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DayField } from '../../components/form/DayField';
import { FieldMessage } from '../../components/form/FieldMessage';
import { Question } from '../../components/form/Question';
import { useField } from '../../components/form/useField';
import { layout } from '../../components/layout';
import { t } from '../../i18n';
import { formatNumber, formatWeekday } from '../../i18n/format';

export function TaskSchedule({ today }) {
  const presets = [
    { label: t('days.today'), value: today },
    { label: t('days.tomorrow'), value: addDays(today, 1) },
    { label: t('action.anyDay'), value: null },
  ];
  return (
    <Question title={t('actionEditor.when')}>
      <DayField name="dueDate" label={t('actionEditor.dueDate')} presets={presets} />
    </Question>
  );
}

function WeekdayField() {
  const { value: days, onChange, problem } = useField('repeat.days');
  const toggle = (toggled) =>
    onChange(WEEKDAYS.filter((weekday) => days.includes(weekday) !== (weekday === toggled)));
  return (
    <View>
      <View style={layout.wrap}>
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, 'narrow')}
            aria-label={formatWeekday(weekday, 'long')}
            chosen={days.includes(weekday)}
            onPress={() => toggle(weekday)}
          />
        ))}
      </View>
      <FieldMessage problem={problem} />
    </View>
  );
}

export function HabitSchedule() {
  const type = useWatch({ name: 'repeat.type' });
  const types = ['daily', 'weekdays', 'timesPerWeek'].map((value) => ({
    value,
    label: t(`actionEditor.${value}`),
  }));
  const counts = WEEKDAYS.map((count) => ({
    value: count,
    label: formatNumber(count),
    name: t('action.timesAWeek', { count }),
  }));
  return (
    <Question title={t('actionEditor.howOften')}>
      <ChoiceField name="repeat.type" options={types} />
      {type === 'weekdays' && <WeekdayField />}
      {type === 'timesPerWeek' && <ChoiceField name="repeat.count" options={counts} />}
      <DayField name="startDate" label={t('actionEditor.startDate')} />
    </Question>
  );
}
