import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Row } from '../../components/Row';
import { SectionHeading } from '../../components/SectionHeading';
import { useMilestoneCount } from '../../components/useMilestoneCount';
import { VisionRing } from '../../components/VisionRing';
import { t } from '../../i18n';
import { selectActiveVisions, selectVisionList } from '../../redux/selectors/plan';

function VisionRow({ vision }) {
  const navigation = useNavigation();
  return (
    <Row
      title={vision.title}
      detail={useMilestoneCount(vision.id)}
      trailing={<VisionRing vision={vision} size={44} />}
      onPress={() => navigation.navigate('VisionDetail', { id: vision.id })}
    />
  );
}

export function VisionRings({ includesBenched }) {
  const visions = useSelector(includesBenched ? selectVisionList : selectActiveVisions);
  if (visions.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('insights.visions')} />
      {visions.map((vision) => (
        <VisionRow key={vision.id} vision={vision} />
      ))}
    </>
  );
}
