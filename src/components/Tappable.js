import { Platform, Pressable } from 'react-native';
import { TARGET } from '../theme/tokens';
import { themedStyles } from '../theme/useColours';

// VoiceOver has no word for a tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Anything that can be tapped: big enough for a thumb, and visibly pressed. */
export function Tappable({ role = 'button', style, ...props }) {
  const styles = useStyles();

  // A keyboard's space bar presses only buttons by itself.
  function pressOnSpace(event) {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    props.onPress();
  }

  return (
    <Pressable
      role={role === 'tab' ? TAB_ROLE : role}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      style={({ pressed }) => [styles.target, pressed && styles.pressed, style]}
      {...props}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  target: { minHeight: TARGET },
  pressed: { backgroundColor: colours.pressed, opacity: 0.75 },
}));
