import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme/tokens';
import { layout } from '../layout';

const ROOM_FOR_MESSAGE = 56;

/** Keeps the focused field, the message under it and the `footer` above the keyboard. */
export function FormPage({ footer, children }) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + ROOM_FOR_MESSAGE}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        style={layout.fill}
      >
        <View style={styles.questions}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  questions: { padding: space.l, paddingTop: 20, gap: space.xl },
});
