import { useSelector } from 'react-redux';
import { tickEffect } from '../../../core/completions';
import { actionForm } from '../../../core/forms';
import { planOf } from '../../../core/outlook';
import { LiveSentence } from '../../components/form/LiveSentence';
import { useDraft } from '../../components/form/useEditorForm';
import { t } from '../../i18n';
import { formatAmount, formatDay } from '../../i18n/format';
import { selectMarksOf } from '../../redux/selectors/days';
import { selectActionsOf } from '../../redux/selectors/plan';
import { fieldsOf } from './values';

function describePlan({ reaches, gap, targetDay }, { targetValue, unit, deadline }, today) {
  if (targetDay === today) return t('outlook.planEnough');
  if (gap === 0) return t('actionEditor.sentence.enough', { day: formatDay(targetDay, today) });
  return t('actionEditor.sentence.short', {
    reaches: formatAmount(reaches, unit),
    target: formatAmount(targetValue, unit),
    day: formatDay(deadline, today),
  });
}

export function ActionSentence({ id, view: { milestone, standing }, today }) {
  const draft = { id, ...fieldsOf(useDraft(actionForm)) };
  const others = useSelector((state) => selectActionsOf(state, milestone.id)).filter(
    (action) => action.id !== id,
  );
  const marksOf = useSelector(selectMarksOf);
  const { title, unit } = milestone;

  function describe() {
    const effect = tickEffect(draft, milestone);
    if (effect === 'reading') return t('actionEditor.sentence.reading', { title });
    if (effect === 'nothing' || draft.contribution === 0)
      return t('actionEditor.sentence.nothing', { title });
    const plan = planOf({ milestone, standing, actions: [...others, draft], marksOf, today });
    return plan
      ? describePlan(plan, milestone, today)
      : t('actionEditor.sentence.moves', { title, amount: formatAmount(draft.contribution, unit) });
  }

  return draft.contribution >= 0 ? (
    <LiveSentence icon="calendar-check">{describe()}</LiveSentence>
  ) : null;
}
