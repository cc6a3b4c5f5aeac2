import { useSelector } from 'react-redux';
import { addMonths, endOfYear } from '../../../core/days';
import { milestoneForm, newMilestoneForm } from '../../../core/forms';
import { nextMilestoneAfter } from '../../../core/milestones';
import { Banner } from '../../components/Banner';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DayField } from '../../components/form/DayField';
import { Editor } from '../../components/form/Editor';
import { Question } from '../../components/form/Question';
import { TextField } from '../../components/form/TextField';
import { asTyped, useEditorForm, useRecordId } from '../../components/form/useEditorForm';
import { RadioRows } from '../../components/RadioRows';
import { useEdit } from '../../components/useEdit';
import { useOpenedWith } from '../../components/useOpenedWith';
import { t } from '../../i18n';
import { selectToday } from '../../redux/selectors/days';
import {
  selectActiveVisions,
  selectMilestone,
  selectRunningHabitsOf,
  selectStanding,
  selectVision,
} from '../../redux/selectors/plan';
import { addMilestone, changeMilestone } from '../../redux/thunks/milestones';
import { MeasureFields } from './MeasureFields';
import { MilestoneSentence } from './MilestoneSentence';
import { VisionQuestion } from './VisionQuestion';

function selectDraft(state, { id, visionId, followsId }) {
  const followed = selectMilestone(state, followsId);
  if (followed)
    return nextMilestoneAfter(followed, selectStanding(state, followsId), selectToday(state));
  return (
    selectMilestone(state, id) ?? {
      visionId: visionId ?? selectActiveVisions(state)[0]?.id ?? null,
    }
  );
}

const valuesOf = (draft, today) => ({
  visionId: draft.visionId,
  visionTitle: '',
  title: draft.title ?? '',
  unit: draft.unit ?? '',
  startValue: asTyped(draft.startValue ?? 0),
  targetValue: asTyped(draft.targetValue ?? ''),
  deadline: draft.deadline ?? addMonths(today, 3),
  progressMode: draft.progressMode ?? 'actions',
});

const deadlinePresets = (today) => [
  ...[1, 3, 6].map((count) => ({
    label: t('milestoneEditor.months', { count }),
    value: addMonths(today, count),
  })),
  { label: t('milestoneEditor.yearEnd'), value: endOfYear(today) },
];

/** Edits `id`, or makes a milestone: under `visionId`, after `followsId`, or `forAction` on the way. */
export function MilestoneEditorScreen({ navigation, route: { params } }) {
  const run = useEdit();
  const id = useRecordId(params.id);
  const today = useOpenedWith(selectToday);
  const draft = useOpenedWith((state) => selectDraft(state, params));
  const habits = useOpenedWith((state) => selectRunningHabitsOf(state, params.followsId));
  // Another device can delete the vision that this was opened for.
  const hasVision = useSelector((state) =>
    Boolean(selectVision(state, params.visionId) ?? selectMilestone(state, params.followsId)),
  );
  const isNew = !params.id;
  const form = useEditorForm(isNew ? newMilestoneForm : milestoneForm, valuesOf(draft, today));

  const save = (values) =>
    run(isNew ? addMilestone(id, values, params.followsId) : changeMilestone(draft, values));
  const leave = () =>
    params.forAction
      ? navigation.popTo('ActionEditor', { newMilestoneId: id }, { merge: true })
      : navigation.popTo('MilestoneDetail', { id });

  return (
    <Editor
      title={t(isNew ? 'milestoneEditor.new' : 'milestone.edit')}
      form={form}
      onSave={save}
      onSaved={leave}
      footer={<MilestoneSentence id={params.id} />}
    >
      <Question title={t('milestoneEditor.what')} hint={t('milestoneEditor.whatHint')}>
        <TextField name="title" label={t('common.title')} autoFocus={isNew} />
        {habits.length > 0 && (
          <Banner
            icon="repeat"
            text={t('milestoneEditor.takesHabits', {
              count: habits.length,
              titles: habits.map(({ title }) => title).join(', '),
            })}
          />
        )}
      </Question>
      <Question title={t('milestoneEditor.measure')} hint={t('milestoneEditor.measureHint')}>
        <MeasureFields />
      </Question>
      {isNew && !hasVision && <VisionQuestion />}
      <Question title={t('milestoneEditor.when')} hint={t('milestoneEditor.whenHint')}>
        <DayField
          name="deadline"
          label={t('milestoneEditor.deadline')}
          min={isNew ? today : undefined}
          presets={deadlinePresets(today)}
        />
      </Question>
      <Question title={t('milestoneEditor.mode')}>
        <ChoiceField
          name="progressMode"
          as={RadioRows}
          options={['actions', 'manual'].map((value) => ({
            value,
            label: t(`milestoneEditor.${value}`),
            detail: t(`milestoneEditor.${value}Hint`),
          }))}
        />
      </Question>
    </Editor>
  );
}
