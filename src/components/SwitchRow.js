import { useColours } from '../theme/useColours';
import { Icon } from './Icon';
import { Row } from './Row';

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...props }) {
  const colours = useColours();
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <Icon
          name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
          size={44}
          color={value ? colours.primary : colours.outline}
        />
      }
      {...props}
    />
  );
}
