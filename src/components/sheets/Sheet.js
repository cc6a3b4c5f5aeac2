import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { radius, space, TARGET } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColours';
import { Text } from '../Text';
import { useCloseSheet } from './SheetHost';

/**
 * A dialog at the foot of the screen, within a thumb's reach. `hasField` leaves the focus to that,
 * and `isHeld` keeps a stray tap outside from closing it.
 */
export function Sheet({ title, body, hasField, isHeld, children }) {
  const styles = useStyles();
  const close = useCloseSheet();
  const insets = useSafeAreaInsets();
  const maxHeight = useSafeAreaFrame().height - insets.top - TARGET;
  // Padding, not a transform: a view moved outside its parent's layout gets no touches.
  const paddingBottom = Math.max(
    insets.bottom,
    useKeyboardState(({ height }) => height),
  );
  const dialog = useRef(null);
  const heading = useRef(null);

  useEffect(() => {
    if (hasField) return;
    if (Platform.OS === 'web') dialog.current.focus();
    else AccessibilityInfo.sendAccessibilityEvent(heading.current, 'focus');
  }, [hasField]);

  return (
    <Modal
      visible
      dismissable={!isHeld}
      dismissableBackButton
      onDismiss={close}
      overlayAccessibilityLabel={t('common.close')}
      style={styles.atFoot}
    >
      <View
        ref={dialog}
        role="dialog"
        aria-modal
        aria-label={title}
        tabIndex={-1}
        onKeyDownCapture={({ key }) => key === 'Escape' && close()}
        style={[styles.sheet, { maxHeight, paddingBottom }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text ref={heading} role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          {Boolean(body) && <Text tone="quiet">{body}</Text>}
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colours) => ({
  atFoot: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    borderTopLeftRadius: radius.l,
    borderTopRightRadius: radius.l,
    backgroundColor: colours.surface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  content: { padding: 20, gap: space.m },
}));
