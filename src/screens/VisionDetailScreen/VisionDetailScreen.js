import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import { isBenched } from '../../../core/bench';
import { Aside } from '../../components/Aside';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Gone } from '../../components/Gone';
import { layout } from '../../components/layout';
import { BarButton, Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useOpenEditor } from '../../components/useEdit';
import { useItemCommands } from '../../components/useItemCommands';
import { useMilestoneCount } from '../../components/useMilestoneCount';
import { VisionRing } from '../../components/VisionRing';
import { t } from '../../i18n';
import { selectMilestonesOf, selectVision } from '../../redux/selectors/plan';
import { Carousel } from './Carousel';
import { MilestoneRow } from './MilestoneRow';
import { Notes } from './Notes';

function VisionDetail({ vision }) {
  const { id } = vision;
  const openEditor = useOpenEditor();
  const { benchOrRestore, deleteAfterWarning } = useItemCommands(vision);
  const milestones = useSelector((state) => selectMilestonesOf(state, id));
  const milestoneCount = useMilestoneCount(id);

  return (
    <Screen
      title={vision.title}
      buttons={
        <BarButton
          icon="pencil"
          label={t('visions.edit')}
          onPress={() => openEditor('VisionEditor', { id })}
        />
      }
    >
      <ScrollView contentContainerStyle={layout.page}>
        {isBenched(vision) && (
          <Banner
            icon="pause-circle-outline"
            text={t('milestone.benchedBody')}
            action={benchOrRestore}
          />
        )}
        <Carousel visionId={id} />
        <Card style={layout.row}>
          <VisionRing vision={vision} size={76} />
          <View style={layout.fill}>
            <Text>{vision.statement || t('visions.overall')}</Text>
            <Text variant="detail" tone="quiet">
              {milestoneCount}
            </Text>
          </View>
        </Card>

        <SectionHeading
          title={t('visions.milestonesHeading')}
          action={{
            label: t('visions.addMilestone'),
            onPress: () => openEditor('MilestoneEditor', { visionId: id }),
          }}
        />
        {milestones.map((milestone) => (
          <MilestoneRow key={milestone.id} id={milestone.id} />
        ))}
        {milestones.length === 0 && <Aside>{t('visions.noMilestones')}</Aside>}

        <Notes visionId={id} />

        <View style={[layout.wrap, layout.footer]}>
          {!isBenched(vision) && (
            <Button kind="plain" {...benchOrRestore} label={t('visions.bench')} />
          )}
          <Button
            kind="plain"
            {...deleteAfterWarning(t('visions.deleteBody'))}
            label={t('visions.delete')}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

export function VisionDetailScreen({ route }) {
  const vision = useSelector((state) => selectVision(state, route.params.id));
  return vision ? <VisionDetail vision={vision} /> : <Gone />;
}
