import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { t } from '../../i18n';
import { refreshEntitlement } from '../../redux/thunks/subscription';
import { Button } from '../Button';
import { FieldMessage } from '../form/FieldMessage';
import { useAttempt } from '../useAttempt';
import { useOpenedWith } from '../useOpenedWith';
import { Sheet } from './Sheet';
import { useCloseSheet } from './SheetHost';

const selectConfirmedAt = (state) => state.session.confirmedAt;

/** Asks for a connection, and leaves by itself once the server has answered. */
export function ConnectSheet() {
  const dispatch = useDispatch();
  const close = useCloseSheet();
  const { attempt, busy, message } = useAttempt();
  const hasAnswered = useSelector(selectConfirmedAt) !== useOpenedWith(selectConfirmedAt);
  const retry = () =>
    attempt(() => dispatch(refreshEntitlement()).then(() => t('failures.offline')));

  useEffect(() => {
    if (hasAnswered) close();
  }, [close, hasAnswered]);

  return (
    <Sheet title={t('paywall.connectTitle')} body={t('paywall.connectBody')}>
      <FieldMessage problem={!hasAnswered && message} />
      <Button label={t('common.retry')} busy={busy} onPress={retry} />
      <Button kind="plain" label={t('common.notNow')} onPress={close} />
    </Sheet>
  );
}
