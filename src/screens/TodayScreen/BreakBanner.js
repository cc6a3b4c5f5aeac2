import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { useEdit } from '../../components/useEdit';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import { selectBreak } from '../../redux/selectors/days';
import { endBreak } from '../../redux/thunks/ticks';

export function BreakBanner({ today }) {
  const run = useEdit();
  const nextBreak = useSelector(selectBreak);
  if (!nextBreak) return null;

  const isRunning = nextBreak.first === today;
  const days = { first: formatDay(nextBreak.first, today), last: formatDay(nextBreak.last, today) };
  return (
    <Banner
      icon="beach"
      text={t(isRunning ? 'break.running' : 'break.planned', days)}
      action={{
        label: t(isRunning ? 'break.end' : 'break.cancel'),
        onPress: () => run(endBreak(), t('break.ended')),
      }}
    />
  );
}
