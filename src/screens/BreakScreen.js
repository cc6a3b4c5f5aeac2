import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { addDays, daysBetween } from '../../core/days';
import { breakForm } from '../../core/forms';
import { DayField } from '../components/form/DayField';
import { Editor } from '../components/form/Editor';
import { LiveSentence } from '../components/form/LiveSentence';
import { Question } from '../components/form/Question';
import { useEditorForm } from '../components/form/useEditorForm';
import { useEdit } from '../components/useEdit';
import { t } from '../i18n';
import { formatNamedDay } from '../i18n/format';
import { selectToday } from '../redux/selectors/days';
import { takeBreak } from '../redux/thunks/ticks';

function BreakSentence() {
  const { first, last } = useWatch();
  if (!breakForm.isValidSync({ first, last })) return null;
  const length = t('break.days', { count: daysBetween(first, last) + 1 });
  return (
    <LiveSentence icon="beach">
      {t('break.sentence', { length, day: formatNamedDay(addDays(last, 1)) })}
    </LiveSentence>
  );
}

export function BreakScreen() {
  const run = useEdit();
  const today = useSelector(selectToday);
  const form = useEditorForm(breakForm, { first: today, last: addDays(today, 6) });
  const keepLength = (first) =>
    form.setValue(
      'last',
      addDays(form.getValues('last'), daysBetween(form.getValues('first'), first)),
    );

  return (
    <Editor
      title={t('today.takeBreak')}
      form={form}
      onSave={(days) => run(takeBreak(days), t('break.saved'))}
      footer={<BreakSentence />}
    >
      <Question title={t('break.question')} hint={t('break.hint')}>
        <DayField name="first" label={t('break.first')} beforeChange={keepLength} />
        <DayField name="last" label={t('break.last')} />
      </Question>
    </Editor>
  );
}
