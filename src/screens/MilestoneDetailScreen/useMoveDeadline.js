import { addMonths, latest } from '../../../core/days';
import { usePicker } from '../../components/sheets/usePicker';
import { useEdit, useEditGuard } from '../../components/useEdit';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import { changeMilestone } from '../../redux/thunks/milestones';

export function useMoveDeadline(milestone, today) {
  const run = useEdit();
  const ifEditable = useEditGuard();
  const pickDay = usePicker('DayPicker');
  const moveTo = (deadline) =>
    run(
      changeMilestone(milestone, { deadline }),
      t('milestone.deadlineMoved', { day: formatDay(deadline, today) }),
    );

  return (suggested) => {
    const value = suggested ?? addMonths(latest(milestone.deadline, today), 1);
    return ifEditable(() =>
      pickDay({ title: t('milestoneEditor.deadline'), value, min: today, onPick: moveTo }),
    );
  };
}
