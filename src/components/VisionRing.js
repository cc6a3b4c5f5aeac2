import { useSelector } from 'react-redux';
import { isBenched } from '../../core/bench';
import { selectVisionProgress } from '../redux/selectors/plan';
import { Ring } from './Ring';

export function VisionRing({ vision, size }) {
  const percent = useSelector((state) => selectVisionProgress(state, vision.id).percent);
  return (
    <Ring
      title={vision.title}
      colour={vision.colour}
      percent={percent}
      benched={isBenched(vision)}
      size={size}
    />
  );
}
