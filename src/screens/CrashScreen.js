import { View } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { t } from '../i18n';
import { themedStyles } from '../theme/useColours';

export function CrashScreen({ resetErrorBoundary }) {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.screen}>
      <EmptyState
        icon="weather-partly-cloudy"
        title={t('crash.title')}
        body={t('crash.body')}
        action={{ label: t('crash.action'), onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.ground },
}));
