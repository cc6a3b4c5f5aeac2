import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useColours } from '../theme/useColours';

export function Icon({ name, size = 24, tone = 'quiet', color }) {
  const colours = useColours();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? colours[tone]} />
  );
}
