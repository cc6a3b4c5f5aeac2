import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { dayAt } from '../../../core/days';
import { mayEdit, willRenew } from '../../../core/entitlement';
import { showFailure } from '../../components/Notices';
import { Row } from '../../components/Row';
import { t } from '../../i18n';
import { formatLongDay, joinDetails } from '../../i18n/format';
import { manageSubscription } from '../../redux/thunks/subscription';
import { useServices } from '../../services/context';

export function SubscriptionRows() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { clock } = useServices();
  const entitlement = useSelector((state) => state.session.entitlement);
  const { zone } = useSelector((state) => state.calendar);
  if (!entitlement) return null;

  const isRunning = mayEdit(entitlement, clock.now());
  const day = formatLongDay(
    dayAt(Date.parse(entitlement.graceEndsAt ?? entitlement.periodEndsAt), zone),
  );
  return (
    <>
      <Row
        icon="card-account-details-star-outline"
        title={joinDetails(t('settings.subscription'), t(`paywall.${entitlement.plan}`))}
        detail={t(`settings.status.${isRunning ? entitlement.status : 'expired'}`, { day })}
      />
      {(isRunning || willRenew(entitlement)) && (
        <Row
          icon="open-in-new"
          title={t(willRenew(entitlement) ? 'settings.cancel' : 'settings.resume')}
          detail={t('settings.cancelHint')}
          onPress={() => dispatch(manageSubscription()).catch(showFailure)}
        />
      )}
      {!isRunning && (
        <Row
          icon="restart"
          title={t('paywall.subscribe')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </>
  );
}
