import { ActivityIndicator } from 'react-native-paper';
import { radius, space } from '../theme/tokens';
import { themedStyles, useColours } from '../theme/useColours';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const TONES = { filled: 'onPrimary', final: 'surface', tinted: 'primary', plain: 'primary' };

/** Unlike Paper's button, it wraps its label, so large text is never cut off. */
export function Button({
  label,
  kind = 'filled',
  tone = TONES[kind],
  icon,
  busy,
  disabled,
  style,
  ...props
}) {
  const styles = useStyles();
  const colours = useColours();
  return (
    <Tappable
      aria-busy={busy}
      disabled={busy || disabled}
      style={[styles.button, styles[kind], disabled && styles.disabled, style]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden size={18} color={colours[tone]} />}
      {icon && !busy && <Icon name={icon} size={20} tone={tone} />}
      <Text
        variant={['filled', 'final'].includes(kind) ? 'heading' : 'label'}
        tone={tone}
        centred
        style={styles.label}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    maxWidth: '100%',
    paddingVertical: space.s,
    borderRadius: radius.m,
  },
  filled: { minHeight: 50, paddingHorizontal: space.xl, backgroundColor: colours.primary },
  // For what can't be undone.
  final: { minHeight: 50, paddingHorizontal: space.xl, backgroundColor: colours.caution },
  tinted: { paddingHorizontal: space.l, backgroundColor: colours.tint },
  plain: { paddingHorizontal: space.m },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
}));
