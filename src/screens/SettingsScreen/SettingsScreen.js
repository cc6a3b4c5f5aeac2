import { ScrollView } from 'react-native';
import { AccountRows } from '../../components/AccountRows';
import { ExportRow } from '../../components/ExportRow';
import { layout } from '../../components/layout';
import { LegalLinks } from '../../components/LegalLinks';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useServices } from '../../services/context';
import { DayStartRow } from './DayStartRow';
import { RemindersRow } from './RemindersRow';
import { SubscriptionRows } from './SubscriptionRows';
import { SyncRows } from './SyncRows';

export function SettingsScreen() {
  const { version } = useServices();
  return (
    <Screen title={t('settings.title')}>
      <ScrollView contentContainerStyle={layout.page}>
        <SubscriptionRows />
        <SectionHeading title={t('settings.yourDay')} />
        <RemindersRow />
        <DayStartRow />
        <SectionHeading title={t('settings.data')} />
        <SyncRows />
        <ExportRow />
        <SectionHeading title={t('settings.account')} />
        <AccountRows />
        <LegalLinks />
        <Text variant="detail" tone="quiet" centred>
          {t('settings.version', { version })}
        </Text>
      </ScrollView>
    </Screen>
  );
}
