import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { t } from '../i18n';
import { undoEdit } from '../redux/thunks/edit';
import { checkMayEdit } from '../redux/thunks/subscription';
import { showFailure, showNotice } from './Notices';

/**
 * Gives `run(edit, notice)`, which resolves to whether the edit was saved, and says so if it wasn't.
 * A `notice` is shown with Undo. It can be a function of the number of records changed.
 */
export function useEdit() {
  const dispatch = useDispatch();
  return async function run(edit, notice) {
    let undo;
    try {
      undo = await dispatch(edit);
    } catch (error) {
      // The guard has already said what it takes.
      if (error.reason !== 'locked') showFailure(error, 'notSaved');
      return false;
    }
    if (notice) {
      const action =
        undo.length > 0
          ? { label: t('common.undo'), onPress: () => run(undoEdit(undo)) }
          : undefined;
      showNotice(typeof notice === 'function' ? notice(undo.length) : notice, action);
    }
    return true;
  };
}

/** Gives `ifEditable(start)`, so that a user who can't edit learns it before any typing. */
export function useEditGuard() {
  const dispatch = useDispatch();
  return async (start) => {
    if (await dispatch(checkMayEdit())) await start();
  };
}

export function useOpenEditor() {
  const navigation = useNavigation();
  const ifEditable = useEditGuard();
  return (route, params) => ifEditable(() => navigation.navigate(route, params));
}
