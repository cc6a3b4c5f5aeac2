import { t } from '../../i18n';
import { formatAmount } from '../../i18n/format';
import { changeMilestone } from '../../redux/thunks/milestones';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { useEdit } from '../useEdit';

export function MoveTargetSheet({ milestone, targetValue }) {
  const run = useEdit();
  return (
    <ConfirmSheet
      title={t('milestone.moveTargetTitle', { target: formatAmount(targetValue, milestone.unit) })}
      body={t('milestone.moveTargetBody', { title: milestone.title })}
      confirm={t('milestone.moveTarget')}
      cancel={t('milestone.keepTarget', {
        target: formatAmount(milestone.targetValue, milestone.unit),
      })}
      onConfirm={() => run(changeMilestone(milestone, { targetValue }))}
    />
  );
}
