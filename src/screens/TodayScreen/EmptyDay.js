import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState';
import { useOpenEditor } from '../../components/useEdit';
import { t } from '../../i18n';
import { selectMilestoneList } from '../../redux/selectors/plan';

export function EmptyDay({ day, today }) {
  const openEditor = useOpenEditor();
  const isNewUser = useSelector((state) => selectMilestoneList(state).length === 0);
  const add = { label: t('today.addFirst'), onPress: () => openEditor('ActionEditor', { day }) };
  const log = { label: t('today.logSomething'), onPress: () => openEditor('LogSomething') };

  if (day < today)
    return <EmptyState icon="playlist-check" title={t('today.emptyEarlier')} action={log} />;
  if (day > today)
    return <EmptyState icon="calendar-blank-outline" title={t('today.emptyLater')} action={add} />;
  return (
    <EmptyState
      icon="white-balance-sunny"
      title={t('today.empty')}
      body={t(isNewUser ? 'today.firstBody' : 'today.emptyBody')}
      action={add}
    />
  );
}
