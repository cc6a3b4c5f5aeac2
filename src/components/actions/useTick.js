import { useStore } from 'react-redux';
import { t } from '../../i18n';
import { selectCompletion } from '../../redux/selectors/days';
import { refreshToday } from '../../redux/thunks/calendar';
import { deleteRecord } from '../../redux/thunks/items';
import { toggleAction } from '../../redux/thunks/ticks';
import { useEdit, useEditGuard } from '../useEdit';
import { useAmountSheets } from './useAmountSheets';
import { useProgressEdit } from './useProgressEdit';

/** Gives what a tap on an action's row does. With no `day`, it is whatever today is by then. */
export function useTick() {
  const store = useStore();
  const ifEditable = useEditGuard();
  const runProgress = useProgressEdit();
  const { askToTick } = useAmountSheets();

  return (action, day) =>
    ifEditable(async () => {
      await store.dispatch(refreshToday());
      const completion = selectCompletion(store.getState(), action, day);
      if (action.asksAmount && !completion) return askToTick(action, day);
      const plainNotice = t(completion ? 'action.unticked' : 'action.ticked', {
        title: action.title,
      });
      return runProgress(
        toggleAction(action.id, { day }),
        (completion ?? action).milestoneId,
        plainNotice,
      );
    });
}

/** Unticks by completion, which also reaches a task done too long ago to be in the store. */
export function useUntick() {
  const run = useEdit();
  return ({ title }, completion) => run(deleteRecord(completion), t('action.unticked', { title }));
}
