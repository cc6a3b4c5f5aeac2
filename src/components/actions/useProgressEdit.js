import { useStore } from 'react-redux';
import { t } from '../../i18n';
import { describeValues } from '../../i18n/describe';
import { briefly } from '../../i18n/format';
import { selectMilestoneView } from '../../redux/selectors/plan';
import { useServices } from '../../services/context';
import { useEdit } from '../useEdit';

/** Runs an edit and announces the milestone's new value, or `otherwise` where that didn't change. */
export function useProgressEdit() {
  const store = useStore();
  const run = useEdit();
  const { tapFeedback } = useServices();

  return async (edit, milestoneId, otherwise) => {
    const view = () => selectMilestoneView(store.getState(), milestoneId);
    const before = view()?.currentValue;
    const saved = await run(edit, () => {
      const { milestone, currentValue } = view();
      if (otherwise && currentValue === before) return otherwise;
      return t('action.standing', {
        title: briefly(milestone.title),
        values: describeValues(milestone, currentValue),
      });
    });
    if (saved) tapFeedback().catch(() => {});
    return saved;
  };
}
