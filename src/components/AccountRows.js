import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { t } from '../i18n';
import { formatNumber } from '../i18n/format';
import { queries } from '../redux/queries';
import { signOut } from '../redux/thunks/account';
import { Row } from './Row';
import { ConfirmSheet } from './sheets/ConfirmSheet';
import { useOpenSheet } from './sheets/SheetHost';

/** The two ways out, which need no subscription. */
export function AccountRows({ flush }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const name = useSelector((state) => state.session.user?.displayName);
  const { data: count = 0 } = queries.useUnsentCountQuery();

  const leave = () => dispatch(signOut());
  const warnFirst = () =>
    openSheet(
      <ConfirmSheet
        title={t('settings.signOutTitle')}
        body={t('settings.signOutBody', { count, number: formatNumber(count) })}
        confirm={t('settings.signOut')}
        onConfirm={leave}
      />,
    );

  return (
    <>
      <Row
        flush={flush}
        icon="logout"
        title={t('settings.signOut')}
        detail={name}
        onPress={count > 0 ? warnFirst : leave}
      />
      <Row
        flush={flush}
        icon="account-remove-outline"
        title={t('settings.deleteAccount')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </>
  );
}
