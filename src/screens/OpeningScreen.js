import { ScrollView } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { layout } from '../components/layout';
import { Screen } from '../components/Screen';
import { t } from '../i18n';
import { describeFailure } from '../i18n/describe';
import { formatNumber } from '../i18n/format';
import { openAccount, signOut } from '../redux/thunks/account';
import { syncNow } from '../redux/thunks/sync';

/** Stands in for the app until a device's first pull is in, or while its database won't open. */
export function OpeningScreen() {
  const dispatch = useDispatch();
  const openError = useSelector((state) => state.device.openError);
  const { isRunning, failure, received } = useSelector((state) => state.sync);
  const retry = (thunk) => ({ label: t('common.retry'), onPress: () => dispatch(thunk()) });

  function describeState() {
    if (openError) {
      return {
        icon: 'alert-circle-outline',
        title: t('opening.failed'),
        body: t('opening.failedBody'),
        action: retry(openAccount),
      };
    }
    if (failure && !isRunning) {
      return {
        icon: 'cloud-off-outline',
        title: t('opening.pullFailed'),
        body: describeFailure({ reason: failure }),
        action: retry(syncNow),
      };
    }
    const progress = t('opening.received', { count: received, number: formatNumber(received) });
    return { title: t('opening.pulling'), body: received > 0 ? progress : null };
  }

  return (
    <Screen title="Furlong" exit={null}>
      <ScrollView contentContainerStyle={layout.page}>
        <EmptyState {...describeState()}>
          <Button kind="plain" label={t('settings.signOut')} onPress={() => dispatch(signOut())} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}
