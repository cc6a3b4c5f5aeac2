import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { mayEdit } from '../../../core/entitlement';
import { AccountRows } from '../../components/AccountRows';
import { LegalLinks } from '../../components/LegalLinks';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import { useServices } from '../../services/context';
import { Offer } from './Offer';

export function PaywallScreen({ navigation }) {
  const { clock } = useServices();
  const entitlement = useSelector((state) => state.session.entitlement);
  const [openedWith] = useState(entitlement);
  // A new user has nothing behind this screen; a lapsed one has all of their goals.
  const isLapsed = openedWith !== null;

  useEffect(() => {
    if (isLapsed && entitlement !== openedWith && mayEdit(entitlement, clock.now()))
      navigation.goBack();
  }, [clock, entitlement, isLapsed, navigation, openedWith]);

  return (
    <Screen onSurface title={t('paywall.title')} exit={isLapsed ? 'close' : null}>
      <ScrollView contentContainerStyle={styles.content}>
        <Offer isLapsed={isLapsed} />
        <View>
          {!isLapsed && <AccountRows flush />}
          <LegalLinks />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'space-between', padding: 20, gap: 20 },
});
