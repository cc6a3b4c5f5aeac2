import { useSelector } from 'react-redux';
import { milestoneForm } from '../../../core/forms';
import { paceNeeded } from '../../../core/outlook';
import { directionOf, openingStanding, progressOf, restarted } from '../../../core/progress';
import { LiveSentence } from '../../components/form/LiveSentence';
import { useDraft } from '../../components/form/useEditorForm';
import { useMilestone } from '../../components/milestones/useMilestone';
import { t } from '../../i18n';
import { describePace } from '../../i18n/describe';
import { formatAmount, formatDay, formatPercent } from '../../i18n/format';
import { selectToday } from '../../redux/selectors/days';

function describeRoute(draft, standing, today) {
  const route = t(directionOf(draft) > 0 ? 'milestoneEditor.up' : 'milestoneEditor.down', {
    start: formatAmount(draft.startValue, draft.unit),
    target: formatAmount(draft.targetValue, draft.unit),
    day: formatDay(draft.deadline, today),
  });
  const pace = paceNeeded(draft, standing, today);
  return pace
    ? t('milestoneEditor.withPace', { route, pace: describePace(pace, draft.unit) })
    : t('milestoneEditor.withoutPace', { route });
}

function describeRingChange(draft, standing, saved) {
  const isRemeasured = ['startValue', 'targetValue', 'progressMode'].some(
    (key) => draft[key] !== saved.milestone[key],
  );
  if (!isRemeasured || standing.entryCount === 0) return null;
  const before = formatPercent(saved.percent);
  const after = formatPercent(progressOf(draft, standing).percent);
  return t(before === after ? 'milestoneEditor.ringStays' : 'milestoneEditor.ringMoves', {
    before,
    after,
  });
}

export function MilestoneSentence({ id }) {
  const draft = useDraft(milestoneForm);
  const saved = useMilestone(id);
  const today = useSelector(selectToday);
  const span = draft.targetValue - draft.startValue;
  if (!span) return null;

  const standing = saved
    ? restarted(saved.milestone, saved.standing, draft.startValue)
    : openingStanding(draft);
  return (
    <LiveSentence icon={span > 0 ? 'trending-up' : 'trending-down'}>
      {describeRoute(draft, standing, today)} {saved && describeRingChange(draft, standing, saved)}
    </LiveSentence>
  );
}
