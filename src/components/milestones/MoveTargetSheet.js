import { t } from '../../i18n';
import { formatAmount } from '../../i18n/format';
import { changeMilestone } from '../../redux/thunks/milestones';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { useEdit } from '../useEdit';

export function MoveTargetSheet({ milestone, targetValue }) {
  const run = useEdit();
  const target = formatAmount(targetValue, milestone.unit);
  // Its notice replaces the task's, whose Undo would leave the target out of step.
  const move = () =>
    run(changeMilestone(milestone, { targetValue }), t('milestone.targetMoved', { target }));
  return (
    <ConfirmSheet
      title={t('milestone.moveTargetTitle', { target })}
      body={t('milestone.moveTargetBody', { title: milestone.title })}
      confirm={t('milestone.moveTarget')}
      cancel={t('milestone.keepTarget', {
        target: formatAmount(milestone.targetValue, milestone.unit),
      })}
      onConfirm={move}
    />
  );
}
