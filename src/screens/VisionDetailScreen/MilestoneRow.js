import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { MilestoneRing } from '../../components/milestones/MilestoneRing';
import { useMilestone } from '../../components/milestones/useMilestone';
import { Row } from '../../components/Row';
import { describeTiming, describeValues } from '../../i18n/describe';
import { joinDetails } from '../../i18n/format';
import { selectToday } from '../../redux/selectors/days';

export function MilestoneRow({ id }) {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const view = useMilestone(id);
  if (!view) return null;
  return (
    <Row
      title={view.milestone.title}
      detail={joinDetails(
        describeValues(view.milestone, view.currentValue),
        describeTiming(view, today),
      )}
      muted={view.benched}
      trailing={<MilestoneRing view={view} size={48} />}
      onPress={() => navigation.navigate('MilestoneDetail', { id })}
    />
  );
}
