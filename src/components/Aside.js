import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { Text } from './Text';

/** A quiet line in place of rows. */
export function Aside({ children }) {
  return (
    <Text variant="detail" tone="quiet" centred style={styles.aside}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ aside: { padding: space.l } });
