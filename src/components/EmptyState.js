import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { t } from '../i18n';
import { space } from '../theme/tokens';
import { themedStyles } from '../theme/useColours';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** Fills a screen that has nothing else to show, and says what to do next. With no icon, it spins. */
export function EmptyState({ icon, title, body, action, children }) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        {icon ? (
          <Icon name={icon} size={40} tone="primary" />
        ) : (
          <ActivityIndicator aria-label={t('common.loading')} />
        )}
      </View>
      <Text role="heading" aria-level={2} variant="title" centred>
        {title}
      </Text>
      {body && (
        <Text tone="quiet" centred>
          {body}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

export function LoadFailed({ query }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('failures.notLoaded')}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.xl,
  },
  disc: {
    width: 88,
    height: 88,
    marginBottom: space.s,
    borderRadius: 44,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.tint,
  },
  action: { marginTop: space.l },
}));
