import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Modal } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { radius, space } from '../../theme/tokens';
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
  const { bottom } = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const dialog = useRef(null);

  useEffect(() => {
    if (!hasField) dialog.current.focus();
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
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View
          ref={dialog}
          role="dialog"
          aria-modal
          aria-label={title}
          tabIndex={-1}
          onKeyDownCapture={({ key }) => key === 'Escape' && close()}
          style={[styles.sheet, { maxHeight: height * 0.85, paddingBottom: bottom }]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" aria-level={2} variant="title">
              {title}
            </Text>
            {Boolean(body) && <Text tone="quiet">{body}</Text>}
            {children}
          </ScrollView>
        </View>
      </KeyboardStickyView>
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
