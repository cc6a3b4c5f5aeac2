import { useStore } from 'react-redux';
import { amountAdded, tickEffect } from '../../../core/completions';
import { isReading } from '../../../core/progress';
import { t } from '../../i18n';
import { formatAmount } from '../../i18n/format';
import { selectMilestoneView } from '../../redux/selectors/plan';
import { addToAmount, correctAmount, toggleAction } from '../../redux/thunks/ticks';
import { useOpenSheet } from '../sheets/SheetHost';
import { AmountSheet } from './AmountSheet';

/** The three reasons to ask for a number. */
export function useAmountSheets() {
  const store = useStore();
  const openSheet = useOpenSheet();

  function ask(milestoneId, propsFor) {
    const view = selectMilestoneView(store.getState(), milestoneId);
    if (view) openSheet(<AmountSheet milestone={view.milestone} {...propsFor(view)} />);
  }

  return {
    askToTick: (action, day) =>
      ask(action.milestoneId, ({ milestone, currentValue }) => {
        const takesReading = tickEffect(action, milestone) === 'reading';
        return {
          title: action.title,
          isReading: takesReading,
          suggested: takesReading ? currentValue : action.contribution,
          editWith: (amount) => toggleAction(action.id, { day, amount }),
        };
      }),

    askToCorrect: (completion, title) =>
      ask(completion.milestoneId, () => ({
        title,
        isReading: isReading(completion),
        suggested: completion.reading ?? amountAdded(completion),
        editWith: (amount) => correctAmount(completion, amount),
      })),

    askToAddMore: (completion, action) =>
      ask(completion.milestoneId, ({ milestone }) => ({
        title: action.title,
        body: t('action.soFar', { amount: formatAmount(amountAdded(completion), milestone.unit) }),
        label: t('action.howMuchMore'),
        suggested: action.contribution,
        editWith: (amount) => addToAmount(completion, amount),
      })),
  };
}
