import { useWatch } from 'react-hook-form';
import { addDays } from '../../core/days';
import { howEntered } from '../../core/entries';
import { entryForm } from '../../core/forms';
import { useProgressEdit } from '../components/actions/useProgressEdit';
import { AmountField } from '../components/form/AmountField';
import { ChoiceField } from '../components/form/ChoiceField';
import { DayField } from '../components/form/DayField';
import { Editor } from '../components/form/Editor';
import { LiveSentence } from '../components/form/LiveSentence';
import { Question } from '../components/form/Question';
import { TextField } from '../components/form/TextField';
import { asTyped, useEditorForm, useRecordId } from '../components/form/useEditorForm';
import { Gone } from '../components/Gone';
import { useOpenedWith } from '../components/useOpenedWith';
import { t } from '../i18n';
import { describeValues } from '../i18n/describe';
import { selectToday } from '../redux/selectors/days';
import { selectMilestoneView } from '../redux/selectors/plan';
import { logProgress } from '../redux/thunks/milestones';

function EntryEditor({ original, view: { milestone, currentValue } }) {
  const milestoneId = milestone.id;
  const runProgress = useProgressEdit();
  const id = useRecordId(original?.id);
  const today = useOpenedWith(selectToday);
  const form = useEditorForm(entryForm, {
    how: howEntered(original, milestone),
    amount: original ? asTyped(original.reading ?? Math.abs(original.delta)) : '',
    date: original?.date ?? today,
    note: original?.note ?? '',
  });
  const isReading = useWatch({ control: form.control, name: 'how' }) === 'reading';

  const days = [
    { label: t('days.today'), value: today },
    { label: t('days.yesterday'), value: addDays(today, -1) },
  ];

  return (
    <Editor
      title={t(original ? 'entryEditor.edit' : 'milestone.logProgress')}
      form={form}
      onSave={(values) =>
        runProgress(logProgress({ original, id, milestoneId, values }), milestoneId)
      }
      footer={
        <LiveSentence icon="flag-variant">
          {t('entryEditor.now', { values: describeValues(milestone, currentValue) })}
        </LiveSentence>
      }
    >
      <Question title={t('entryEditor.what')} hint={t('entryEditor.hint')}>
        <ChoiceField
          name="how"
          options={['add', 'subtract', 'reading'].map((value) => ({
            value,
            label: t(`entryEditor.${value}`),
          }))}
        />
        <AmountField
          autoFocus
          name="amount"
          signed={isReading}
          label={t(isReading ? 'action.reading' : 'action.amount')}
          unit={milestone.unit}
        />
      </Question>
      <Question title={t('entryEditor.when')}>
        <DayField name="date" label={t('entryEditor.date')} max={today} presets={days} />
      </Question>
      <TextField name="note" label={t('common.note')} multiline />
    </Editor>
  );
}

export function EntryEditorScreen({ route: { params } }) {
  const view = useOpenedWith((state) => selectMilestoneView(state, params.milestoneId));
  return view ? <EntryEditor original={params.entry} view={view} /> : <Gone />;
}
