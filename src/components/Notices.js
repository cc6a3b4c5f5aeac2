import { createContext, use, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { describeFailure } from '../i18n/describe';
import { radius, space } from '../theme/tokens';
import { themedStyles } from '../theme/useColours';
import { Button } from './Button';
import { Text } from './Text';

const ABOVE_TAB_BAR = 72;
const UNDER_APP_BAR = 68;

const ShowingContext = createContext(false);

/** For what has to move out of a notice's way. */
export const useIsNoticeShowing = () => use(ShowingContext);

function show(text, options) {
  Toast.show({ type: 'notice', text1: text, ...options });
  AccessibilityInfo.announceForAccessibility(text);
}

export const showNotice = (text, action) => show(text, { position: 'bottom', props: { action } });

/** At the top, clear of the keyboard and of any sheet. */
export const showFailure = (error, fallback) =>
  show(describeFailure(error, fallback), { position: 'top', visibilityTime: 8000 });

export const hideNotice = () => Toast.hide();

function Notice({ text, action, isVisible }) {
  const styles = useStyles();

  function act() {
    hideNotice();
    action.onPress();
  }

  return (
    <View role="status" style={styles.frame}>
      {isVisible && (
        <View style={styles.notice}>
          <Text
            tone="onNotice"
            maxFontSizeMultiplier={1.3}
            numberOfLines={action ? 2 : undefined}
            style={styles.text}
          >
            {text}
          </Text>
          {action && <Button kind="plain" tone="accent" label={action.label} onPress={act} />}
        </View>
      )}
    </View>
  );
}

/** While a sheet has taken the foot of the screen, no notice covers it. */
export function Notices({ isFootTaken, children }) {
  const insets = useSafeAreaInsets();
  const [isShowing, setShowing] = useState(false);
  const notice = ({ isVisible, position, text1, props }) => (
    <Notice
      text={text1}
      action={props.action}
      isVisible={isVisible && !(isFootTaken && position === 'bottom')}
    />
  );
  return (
    <ShowingContext value={isShowing}>
      {children}
      <Toast
        config={{ notice }}
        type="notice"
        swipeable={false}
        visibilityTime={5000}
        topOffset={insets.top + UNDER_APP_BAR}
        bottomOffset={insets.bottom + ABOVE_TAB_BAR}
        onShow={({ position }) => setShowing(position === 'bottom')}
        onHide={() => setShowing(false)}
      />
    </ShowingContext>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    alignSelf: 'stretch',
    minHeight: 48,
    paddingHorizontal: space.m,
    pointerEvents: 'box-none',
  },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingHorizontal: space.xs,
    borderRadius: radius.m,
    backgroundColor: colours.notice,
  },
  text: { flex: 1, marginHorizontal: space.m, marginVertical: 6, fontSize: 14, lineHeight: 20 },
}));
