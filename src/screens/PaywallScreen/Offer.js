import { useState } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/form/FieldMessage';
import { layout } from '../../components/layout';
import { RadioRows } from '../../components/RadioRows';
import { Text } from '../../components/Text';
import { useAttempt } from '../../components/useAttempt';
import { t } from '../../i18n';
import { describeFailure } from '../../i18n/describe';
import { queries } from '../../redux/queries';
import { purchase, restorePurchase } from '../../redux/thunks/subscription';

const OUTCOME_KEYS = {
  pending: 'failures.purchase_pending',
  unposted: 'paywall.unposted',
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
  const [plan, setPlan] = useState('monthly');
  const offer = offers?.find((candidate) => candidate.plan === plan);
  const days = offer?.trialDays;

  const ask = (thunk) =>
    attempt(async () => {
      const key = OUTCOME_KEYS[await dispatch(thunk)];
      return key && t(key);
    });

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
          <RadioRows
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
