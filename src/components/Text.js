import { Text as NativeText, StyleSheet } from 'react-native';
import { typeScale } from '../theme/tokens';
import { themedStyles } from '../theme/useColours';

/** `variant` names a step of the type scale, and `tone` one of the theme's colours. */
export function Text({ variant = 'body', tone = 'text', centred, style, ...props }) {
  const tones = useTones();
  return (
    <NativeText
      style={[variants[variant], tones[tone], centred ? styles.centred : styles.start, style]}
      {...props}
    />
  );
}

const variants = StyleSheet.create(typeScale);

const useTones = themedStyles((colours) =>
  Object.fromEntries(Object.entries(colours).map(([tone, color]) => [tone, { color }])),
);

const styles = StyleSheet.create({
  // Stated, so that a right-to-left title lines up with its neighbours.
  start: { textAlign: 'left', minWidth: 0 },
  centred: { textAlign: 'center', minWidth: 0 },
});
