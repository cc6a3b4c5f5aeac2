import { useSelector } from 'react-redux';
import { t } from '../../i18n';
import { selectActiveMilestones, selectVisions } from '../../redux/selectors/plan';
import { MenuSheet } from '../sheets/MenuSheet';
import { VisionDot } from '../VisionDot';

export function MilestoneChooser({ exceptId, onChoose, onCreate }) {
  const visions = useSelector(selectVisions);
  const items = useSelector(selectActiveMilestones)
    .filter(({ id }) => id !== exceptId)
    .map((milestone) => ({
      leading: (
        <VisionDot colour={visions[milestone.visionId].colour} icon="flag-variant" size={24} />
      ),
      label: milestone.title,
      detail: visions[milestone.visionId].title,
      onPress: () => onChoose(milestone),
    }));
  const create = onCreate && {
    icon: 'plus',
    label: t('actionEditor.newMilestone'),
    onPress: onCreate,
  };
  return <MenuSheet title={t('actionEditor.chooseMilestone')} items={[...items, create]} />;
}
