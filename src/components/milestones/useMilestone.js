import { shallowEqual, useSelector } from 'react-redux';
import { selectMilestoneView } from '../../redux/selectors/plan';

export const useMilestone = (id) =>
  useSelector((state) => selectMilestoneView(state, id), shallowEqual);
