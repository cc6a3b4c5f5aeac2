import { StatusBar } from 'expo-status-bar';
import { ScrollView } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { layout } from '../components/layout';
import { t } from '../i18n';
import { themedStyles } from '../theme/useColours';

export function CrashScreen({ resetErrorBoundary }) {
  const styles = useStyles();
  return (
    <ScrollView role="alert" style={styles.screen} contentContainerStyle={layout.page}>
      <StatusBar style="auto" />
      <EmptyState
        icon="weather-partly-cloudy"
        title={t('crash.title')}
        body={t('crash.body')}
        action={{ label: t('crash.action'), onPress: resetErrorBoundary }}
      />
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.ground },
}));
