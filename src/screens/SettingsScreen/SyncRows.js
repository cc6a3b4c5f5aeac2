import { useDispatch, useSelector } from 'react-redux';
import { dayAt, timeAt } from '../../../core/days';
import { Aside } from '../../components/Aside';
import { Row } from '../../components/Row';
import { t } from '../../i18n';
import { formatDay, formatNumber, formatTime, joinDetails } from '../../i18n/format';
import { queries } from '../../redux/queries';
import { syncNow } from '../../redux/thunks/sync';

const REFUSALS_SHOWN = 5;

function describeLastSync(instant, { today, zone }) {
  if (!instant) return t('settings.neverSynced');
  return t('settings.synced', {
    day: formatDay(dayAt(instant, zone), today),
    time: formatTime(timeAt(instant, zone)),
  });
}

export function SyncRows() {
  const dispatch = useDispatch();
  const { isRunning, failure, refused } = useSelector((state) => state.sync);
  const lastSyncedAt = useSelector((state) => state.device.lastSyncedAt);
  const calendar = useSelector((state) => state.calendar);
  const { data: count } = queries.useUnsentCountQuery();
  const refusals = Object.values(refused);

  const detail = joinDetails(
    isRunning ? t('settings.syncing') : describeLastSync(lastSyncedAt, calendar),
    count && t('settings.waiting', { count, number: formatNumber(count) }),
    ['offline', 'timeout', 'unavailable'].includes(failure) && t('settings.syncAway'),
  );
  return (
    <>
      <Row
        icon="cloud-sync-outline"
        title={t('settings.sync')}
        detail={detail}
        onPress={() => dispatch(syncNow())}
      />
      {refusals.slice(0, REFUSALS_SHOWN).map(({ id, title = t('settings.aChange'), reason }) => (
        <Row
          key={id}
          icon="cloud-alert"
          title={t('settings.refused', { title })}
          detail={t('settings.refusedWhy', { reason })}
        />
      ))}
      {refusals.length > REFUSALS_SHOWN && (
        <Aside>
          {t('settings.moreRefused', { number: formatNumber(refusals.length - REFUSALS_SHOWN) })}
        </Aside>
      )}
    </>
  );
}
