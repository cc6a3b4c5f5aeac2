import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { actionForm } from '../../../core/forms';
import { ChoiceField } from '../../components/form/ChoiceField';
import { Editor } from '../../components/form/Editor';
import { Question } from '../../components/form/Question';
import { TextField } from '../../components/form/TextField';
import { useEditorForm, useRecordId } from '../../components/form/useEditorForm';
import { useMilestone } from '../../components/milestones/useMilestone';
import { useEdit } from '../../components/useEdit';
import { useOpenedWith } from '../../components/useOpenedWith';
import { t } from '../../i18n';
import { describeSchedule } from '../../i18n/describe';
import { selectToday } from '../../redux/selectors/days';
import { selectLikeliestMilestoneId } from '../../redux/selectors/plan';
import { addAction, changeAction } from '../../redux/thunks/actions';
import { ActionSentence } from './ActionSentence';
import { EffectQuestion } from './EffectQuestion';
import { QuickChips } from './QuickChips';
import { ReminderField } from './ReminderField';
import { HabitSchedule, TaskSchedule } from './Schedule';
import { fieldsOf, valuesOf } from './values';

/** Its defaults make it the quick way to add, too: a title and Save give a task for today. */
export function ActionEditorScreen({ navigation, route: { params } }) {
  const { action, isDoneTask, newMilestoneId } = params;
  const run = useEdit();
  const id = useRecordId(action?.id);
  const today = useOpenedWith(selectToday);
  const likeliestId = useOpenedWith(selectLikeliestMilestoneId);
  const form = useEditorForm(
    actionForm,
    valuesOf(action, { milestoneId: likeliestId, ...params }, today),
  );
  const { control, setValue } = form;
  const [kind, milestoneId] = useWatch({ control, name: ['kind', 'milestoneId'] });
  const view = useMilestone(milestoneId);

  useEffect(() => {
    if (newMilestoneId) setValue('milestoneId', newMilestoneId, { shouldValidate: true });
  }, [newMilestoneId, setValue]);

  function save(values) {
    const fields = fieldsOf(values);
    if (action)
      return run(changeAction(action, fields), t('actionEditor.saved', { title: fields.title }));
    return run(
      addAction(id, fields),
      t('actionEditor.added', { title: fields.title, when: describeSchedule(fields, today) }),
    );
  }

  function askForFirstMilestone(errors) {
    if (errors.milestoneId && !errors.title)
      navigation.navigate('MilestoneEditor', { forAction: true });
  }

  return (
    <Editor
      onInvalid={askForFirstMilestone}
      title={t(action ? 'actionEditor.edit' : 'actionEditor.new')}
      form={form}
      onSave={save}
      footer={view && !isDoneTask && <ActionSentence id={id} view={view} today={today} />}
    >
      {(submit) => (
        <>
          <Question title={t('actionEditor.what')}>
            <TextField
              name="title"
              label={t('common.title')}
              autoFocus={!action}
              returnKeyType="done"
              onSubmitEditing={submit}
            />
            <QuickChips view={view} canMove={!isDoneTask} />
          </Question>
          {!action && (
            <Question title={t('actionEditor.kind')}>
              <ChoiceField
                name="kind"
                options={['task', 'habit'].map((value) => ({
                  value,
                  label: t(`actionEditor.${value}`),
                }))}
              />
            </Question>
          )}
          {kind === 'task' ? <TaskSchedule today={today} /> : <HabitSchedule />}
          <EffectQuestion milestone={view?.milestone} />
          <Question title={t('actionEditor.remind')}>
            <ReminderField />
          </Question>
        </>
      )}
    </Editor>
  );
}
