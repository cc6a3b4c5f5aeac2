import { AccessibilityInfo, SectionList } from 'react-native';
import { useSelector } from 'react-redux';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { layout } from '../components/layout';
import { useMilestone } from '../components/milestones/useMilestone';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { SectionHeading } from '../components/SectionHeading';
import { useEdit } from '../components/useEdit';
import { VisionDot } from '../components/VisionDot';
import { t } from '../i18n';
import { formatLongDay, joinDetails } from '../i18n/format';
import { selectArrangement } from '../redux/selectors/days';
import { moveAction } from '../redux/thunks/actions';

function MovableRow({ action: { id, title, milestoneId, dueDate }, place, total }) {
  const run = useEdit();
  const view = useMilestone(milestoneId);

  async function move(step) {
    if (await run(moveAction(id, step))) {
      AccessibilityInfo.announceForAccessibility(
        t('today.movedTo', { title, place: place + step, total }),
      );
    }
  }

  if (!view) return null;
  return (
    <Row
      leading={<VisionDot colour={view.vision.colour} />}
      title={title}
      detail={joinDetails(view.milestone.title, dueDate && formatLongDay(dueDate))}
    >
      <IconButton
        icon="arrow-up"
        tone="primary"
        label={t('today.moveUp', { title })}
        disabled={place === 1}
        onPress={() => move(-1)}
      />
      <IconButton
        icon="arrow-down"
        tone="primary"
        label={t('today.moveDown', { title })}
        disabled={place === total}
        onPress={() => move(1)}
      />
    </Row>
  );
}

export function ArrangeScreen() {
  const sections = Object.entries(useSelector(selectArrangement))
    .map(([key, data]) => ({ key, data }))
    .filter(({ data }) => data.length > 0);
  return (
    <Screen title={t('today.arrange')}>
      <SectionList
        sections={sections}
        renderSectionHeader={({ section }) => <SectionHeading title={t(`today.${section.key}`)} />}
        renderItem={({ item, index, section }) => (
          <MovableRow action={item} place={index + 1} total={section.data.length} />
        )}
        stickySectionHeadersEnabled={false}
        ListEmptyComponent={<EmptyState icon="swap-vertical" title={t('today.arrangeEmpty')} />}
        contentContainerStyle={layout.page}
      />
    </Screen>
  );
}
