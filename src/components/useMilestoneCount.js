import { useSelector } from 'react-redux';
import { t } from '../i18n';
import { selectVisionProgress } from '../redux/selectors/plan';

/** What a vision's ring stands for: "2 milestones", or "No milestones". */
export function useMilestoneCount(visionId) {
  return t('visions.milestones', {
    count: useSelector((state) => selectVisionProgress(state, visionId).milestoneCount),
  });
}
