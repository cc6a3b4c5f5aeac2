import { useNavigation } from '@react-navigation/native';
import { isBenched } from '../../core/bench';
import { t } from '../i18n';
import { benchItem, deleteWithContents, restoreItem } from '../redux/thunks/items';
import { showNotice } from './Notices';
import { ConfirmSheet } from './sheets/ConfirmSheet';
import { useOpenSheet } from './sheets/SheetHost';
import { useEdit, useEditGuard } from './useEdit';

/** Commands that visions, milestones and actions share, each as `{icon, label, onPress}`. */
export function useItemCommands(item) {
  const run = useEdit();
  const ifEditable = useEditGuard();
  const openSheet = useOpenSheet();
  const navigation = useNavigation();
  const { title } = item;

  const benchOrRestore = isBenched(item)
    ? {
        icon: 'restore',
        label: t('common.restore'),
        onPress: () => run(restoreItem(item), t('common.wasRestored', { title })),
      }
    : {
        icon: 'pause-circle-outline',
        label: t('common.bench'),
        onPress: () => run(benchItem(item), t('common.wasBenched', { title })),
      };

  async function deleteAndLeave() {
    if (!(await run(deleteWithContents(item)))) return;
    navigation.goBack();
    showNotice(t('common.wasDeleted', { title }));
  }

  const deleteAfterWarning = (body) => ({
    icon: 'delete-outline',
    label: t('common.delete'),
    onPress: () =>
      ifEditable(() =>
        openSheet(
          <ConfirmSheet
            kind="final"
            title={t('common.deleteTitle', { title })}
            body={body}
            confirm={t('common.delete')}
            onConfirm={deleteAndLeave}
          />,
        ),
      ),
  });

  return { benchOrRestore, deleteAfterWarning };
}
