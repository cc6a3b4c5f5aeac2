import { StyleSheet } from 'react-native';
import { TARGET } from '../theme/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export function IconButton({ icon, label, tone, size, style, ...props }) {
  return (
    <Tappable
      aria-label={label}
      style={[styles.button, props.disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} tone={tone} size={size} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    borderRadius: TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
});
