import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

export function FieldMessage({ problem, hint }) {
  useAnnouncement(problem);
  if (!problem && !hint) return null;
  return (
    <Text
      role={problem ? 'alert' : undefined}
      aria-live="polite"
      variant="detail"
      tone={problem ? 'caution' : 'quiet'}
      style={styles.message}
    >
      {problem || hint}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: space.xs, paddingHorizontal: space.xs },
});
