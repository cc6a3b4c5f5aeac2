import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { space } from '../../theme/tokens';
import { layout } from '../layout';
import { Text } from '../Text';

/** Scrolls to keep the focused field, and the message under it, above the keyboard. */
export function Questions({ children }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={56}
      keyboardShouldPersistTaps="handled"
      style={layout.fill}
    >
      <View style={styles.questions}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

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
  questions: { padding: space.l, paddingTop: 20, gap: space.xl },
  question: { gap: space.s },
});
