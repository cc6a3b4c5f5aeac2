import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Text } from '../Text';

export function Question({ title, hint, children }) {
  return (
    <View style={styles.question}>
      <View>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {hint && (
          <Text variant="detail" tone="quiet">
            {hint}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.s },
});
