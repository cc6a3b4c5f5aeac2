import { useState } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FieldMessage } from '../../components/form/FieldMessage';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useAttempt } from '../../components/useAttempt';
import { t } from '../../i18n';
import { describeFailure } from '../../i18n/describe';
import { queries } from '../../redux/queries';
import { purchase, refreshEntitlement, restorePurchase } from '../../redux/thunks/subscription';
import { PlanCards } from './PlanCards';

const OUTCOME_KEYS = {
  pending: 'failures.purchase_pending',
  nothing: 'paywall.nothingToRestore',
};

const priceOf = ({ plan, price }) => t(`paywall.price.${plan}`, { price });

export function Offer({ isLapsed }) {
  const dispatch = useDispatch();
  const {
    data: offers,
    error,
    isFetching,
    refetch,
  } = queries.usePlansQuery(undefined, { refetchOnMountOrArgChange: true });
  const { attempt, busy, message } = useAttempt('purchase');
  const isWaiting = useSelector((state) => state.session.isReceiptWaiting);
  const [plan, setPlan] = useState('monthly');
  const offer = offers?.find((candidate) => candidate.plan === plan);
  const days = offer?.trialDays;

  const ask = (thunk) =>
    attempt(async () => {
      const key = OUTCOME_KEYS[await dispatch(thunk)];
      return key && t(key);
    });

  if (isWaiting) {
    const retry = { label: t('common.retry'), busy, onPress: () => ask(refreshEntitlement()) };
    return (
      <EmptyState
        icon="cloud-clock-outline"
        title={t('paywall.thanks')}
        body={t('paywall.unposted')}
        action={retry}
      />
    );
  }
  return (
    <View style={layout.stack}>
      <Text role="heading" aria-level={2} variant="figure">
        {days ? t('paywall.trialHeading', { days }) : t('paywall.heading')}
      </Text>
      <Text tone="quiet">
        {isLapsed ? t('paywall.lapsed') : `${t('paywall.pitch')} ${t('welcome.promise')}`}
      </Text>
      {isFetching && !offer && <ActivityIndicator aria-label={t('common.loading')} />}
      {error && (
        <Banner
          icon="store-off-outline"
          text={describeFailure(error)}
          action={error.reason !== 'noStore' && { label: t('common.retry'), onPress: refetch }}
        />
      )}
      {offer && (
        <>
          <PlanCards
            label={t('paywall.plans')}
            options={offers.map((each) => ({
              value: each.plan,
              label: t(`paywall.${each.plan}`),
              detail: priceOf(each),
            }))}
            value={plan}
            onChange={setPlan}
          />
          <Button
            label={t(days ? 'paywall.startTrial' : 'paywall.subscribe')}
            busy={busy}
            onPress={() => ask(purchase(plan))}
          />
          <FieldMessage problem={message} />
          <Text variant="detail" tone="quiet" centred>
            {t(days ? 'paywall.trialTerms' : 'paywall.paidTerms', { days, price: priceOf(offer) })}
          </Text>
          <Button
            kind="plain"
            label={t('paywall.restore')}
            disabled={busy}
            onPress={() => ask(restorePurchase())}
          />
        </>
      )}
    </View>
  );
}
