import { useState } from 'react';
import { useSelector } from 'react-redux';
import { isBenched } from '../../../core/bench';
import { completionFor } from '../../../core/marks';
import { byDueDate } from '../../../core/tasks';
import { Aside } from '../../components/Aside';
import { Fold, FoldLine } from '../../components/Fold';
import { SectionHeading } from '../../components/SectionHeading';
import { useOpenEditor } from '../../components/useEdit';
import { useOpenedWith } from '../../components/useOpenedWith';
import { t } from '../../i18n';
import { queries } from '../../redux/queries';
import { selectMarksOf } from '../../redux/selectors/days';
import { selectActionsOf, selectRunningHabitsOf } from '../../redux/selectors/plan';
import { LinkedActionRow } from './LinkedActionRow';

const UNFOLDED_TASKS = 12;
const DONE_PAGE = 20;

function DoneTasks({ view, count, exceptIds, today }) {
  const [limit, setLimit] = useState(DONE_PAGE);
  const { data = [] } = queries.useFinishedTasksQuery({
    milestoneId: view.milestone.id,
    limit: limit + exceptIds.length,
  });
  const shown = data.filter(({ task }) => !exceptIds.includes(task.id));
  return (
    <>
      {shown.map(({ task, completion }) => (
        <LinkedActionRow
          key={task.id}
          action={task}
          completion={completion}
          view={view}
          today={today}
        />
      ))}
      {count > Math.max(limit, shown.length) && (
        <FoldLine
          label={t('today.moreTasks', { count: count - shown.length })}
          onToggle={() => setLimit(limit + DONE_PAGE)}
        />
      )}
    </>
  );
}

export function LinkedActions({ view, finishedCount, today }) {
  const milestoneId = view.milestone.id;
  const openEditor = useOpenEditor();
  const actions = useSelector((state) => selectActionsOf(state, milestoneId));
  const habits = useSelector((state) => selectRunningHabitsOf(state, milestoneId));
  const marksOf = useSelector(selectMarksOf);
  const marksWhenOpened = useOpenedWith(selectMarksOf);

  const completionOf = (action, marks = marksOf) => completionFor(action, marks(action.id), today);
  // A task ticked here keeps its place until the screen is left, so that rows don't shift under a finger.
  const isListed = (task) =>
    !completionOf(task) ||
    (completionOf(task).date === today && !completionOf(task, marksWhenOpened));
  const rows = (list) =>
    list.map((action) => (
      <LinkedActionRow
        key={action.id}
        action={action}
        completion={completionOf(action)}
        view={view}
        today={today}
      />
    ));

  const benched = actions.filter((action) => isBenched(action));
  const tasks = actions
    .filter((action) => action.kind === 'task' && !isBenched(action) && isListed(action))
    .sort(byDueDate);
  const justDoneIds = tasks.filter((task) => completionOf(task)).map(({ id }) => id);
  const doneCount = finishedCount - justDoneIds.length;
  const later = tasks.slice(UNFOLDED_TASKS);

  return (
    <>
      <SectionHeading
        title={t('milestone.actions')}
        action={{
          label: t('milestone.addAction'),
          onPress: () => openEditor('ActionEditor', { milestoneId }),
        }}
      />
      {rows([...habits, ...tasks.slice(0, UNFOLDED_TASKS)])}
      {actions.length + finishedCount === 0 && <Aside>{t('milestone.noActions')}</Aside>}
      {later.length > 0 && (
        <Fold label={t('today.moreTasks', { count: later.length })}>{rows(later)}</Fold>
      )}
      {doneCount > 0 && (
        <Fold label={t('milestone.doneTasks', { count: doneCount })}>
          <DoneTasks view={view} count={doneCount} exceptIds={justDoneIds} today={today} />
        </Fold>
      )}
      {benched.length > 0 && (
        <Fold label={t('milestone.benchedActions', { count: benched.length })}>
          {rows(benched)}
        </Fold>
      )}
    </>
  );
}
