import { useSelector } from 'react-redux';
import { isBenched } from '../../../core/bench';
import { completionEffect, tickEffect } from '../../../core/completions';
import { latest } from '../../../core/days';
import { t } from '../../i18n';
import { formatNearDay } from '../../i18n/format';
import { selectIsDueToday, selectToday } from '../../redux/selectors/days';
import {
  selectActiveMilestones,
  selectMilestone,
  selectMilestoneView,
} from '../../redux/selectors/plan';
import { changeAction, copyTaskMonthly, deleteAction } from '../../redux/thunks/actions';
import { putOffAction } from '../../redux/thunks/ticks';
import { MilestoneChooser } from '../milestones/MilestoneChooser';
import { MenuSheet } from '../sheets/MenuSheet';
import { useOpenSheet } from '../sheets/SheetHost';
import { usePicker } from '../sheets/usePicker';
import { useEdit, useOpenEditor } from '../useEdit';
import { useItemCommands } from '../useItemCommands';
import { useOpenedWith } from '../useOpenedWith';
import { useAmountSheets } from './useAmountSheets';
import { useUntick } from './useTick';

/** What can be done about the action on one day. */
function useDayItems(action, day, completion) {
  const run = useEdit();
  const untick = useUntick();
  const { askToTick, askToCorrect, askToAddMore } = useAmountSheets();
  const { view, today, isDueToday } = useOpenedWith((state) => ({
    view: selectMilestoneView(state, (completion ?? action).milestoneId),
    today: selectToday(state),
    isDueToday: selectIsDueToday(state, action),
  }));
  const { title } = action;

  if (completion) {
    const effect = completionEffect(completion, view.milestone);
    return [
      Boolean(completion.delta) && {
        icon: 'plus',
        label: t('action.addMore'),
        onPress: () => askToAddMore(completion, action),
      },
      effect !== 'nothing' && {
        icon: 'numeric',
        label: t(effect === 'reading' ? 'action.changeReading' : 'action.changeAmount'),
        onPress: () => askToCorrect(completion, title),
      },
      {
        icon: 'undo',
        label: t('action.untick'),
        onPress: () => untick(action, completion),
      },
    ];
  }
  if (day > today || view.benched || isBenched(action)) return [];
  return [
    tickEffect(action, view.milestone) === 'adds' &&
      !action.asksAmount && {
        icon: 'numeric',
        label: t('action.anotherAmount'),
        onPress: () => askToTick(action, day),
      },
    !day &&
      isDueToday && {
        icon: 'weather-night',
        label: t('action.notToday'),
        onPress: () => run(putOffAction(action.id), t('action.wasPutOff', { title })),
      },
  ];
}

/** What can be done to the action itself. */
function usePlanItems(action, isDoneTask, isPlanning) {
  const run = useEdit();
  const openSheet = useOpenSheet();
  const openEditor = useOpenEditor();
  const pickDay = usePicker('DayPicker');
  const { benchOrRestore } = useItemCommands(action);
  const today = useSelector(selectToday);
  const unit = useSelector((state) => selectMilestone(state, action.milestoneId)?.unit);
  const canMove = useSelector((state) =>
    selectActiveMilestones(state).some(({ id }) => id !== action.milestoneId),
  );
  const { title } = action;

  const schedule = (dueDate) =>
    run(
      changeAction(action, { dueDate }),
      t('action.wasScheduled', { title, day: formatNearDay(dueDate, today) }),
    );
  function moveTo(milestone) {
    // 120 € must not quietly become 120 km.
    if (action.contribution > 0 && milestone.unit !== unit)
      return openEditor('ActionEditor', { action, newMilestoneId: milestone.id });
    return run(
      changeAction(action, { milestoneId: milestone.id }),
      t('action.wasMoved', { title: milestone.title }),
    );
  }

  return [
    action.kind === 'task' &&
      !isDoneTask && {
        icon: 'calendar',
        label: t('action.pickDay'),
        onPress: () =>
          pickDay({
            title,
            value: latest(action.dueDate ?? today, today),
            min: today,
            onPick: schedule,
          }),
      },
    {
      icon: 'pencil-outline',
      label: t('common.edit'),
      onPress: () => openEditor('ActionEditor', { action, isDoneTask }),
    },
    isPlanning &&
      action.dueDate && {
        icon: 'content-copy',
        label: t('action.copyMonthly'),
        onPress: () => run(copyTaskMonthly(action), (count) => t('action.wasCopied', { count })),
      },
    isPlanning &&
      canMove &&
      !isDoneTask && {
        icon: 'swap-horizontal',
        label: t('action.move'),
        onPress: () =>
          openSheet(<MilestoneChooser exceptId={action.milestoneId} onChoose={moveTo} />),
      },
    !isDoneTask && benchOrRestore,
    {
      icon: 'delete-outline',
      label: t('common.delete'),
      onPress: () => run(deleteAction(action), t('common.wasDeleted', { title })),
    },
  ];
}

/** With no `day`, it is about today. `isPlanning` adds what belongs on a milestone's own screen. */
export function ActionMenu({ action, day, completion, isPlanning }) {
  const dayItems = useDayItems(action, day, completion);
  const planItems = usePlanItems(action, action.kind === 'task' && Boolean(completion), isPlanning);
  return <MenuSheet title={action.title} items={[...dayItems, ...planItems]} />;
}
