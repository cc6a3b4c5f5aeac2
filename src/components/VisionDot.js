import { useVisionTones } from '../theme/visionTones';
import { Icon } from './Icon';

export function VisionDot({ colour, icon = 'circle', size = 14 }) {
  return <Icon name={icon} size={size} color={useVisionTones(colour).ink} />;
}
