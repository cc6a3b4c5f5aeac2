import { shallowEqual, useSelector } from 'react-redux';
import { PickerField } from '../../components/form/PickerField';
import { Question } from '../../components/form/Question';
import { useField } from '../../components/form/useField';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { VisionDot } from '../../components/VisionDot';
import { t } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { selectLinksOf, selectMilestoneList, selectVisionList } from '../../redux/selectors/plan';

export function LinkField() {
  const openSheet = useOpenSheet();
  const { value: visionId, onChange: setVisionId } = useField('visionId');
  const { value: milestoneId, onChange: setMilestoneId } = useField('milestoneId');
  const linked = useSelector(
    (state) => selectLinksOf(state, { visionId, milestoneId }),
    shallowEqual,
  );
  const visions = useSelector(selectVisionList);
  const milestones = useSelector(selectMilestoneList);

  function link(vision, milestone) {
    setVisionId(vision?.id ?? null);
    setMilestoneId(milestone?.id ?? null);
  }

  const itemFor = (vision, milestone) => ({
    leading: (
      <VisionDot
        colour={vision.colour}
        icon={milestone ? 'flag-variant' : 'image-filter-hdr'}
        size={24}
      />
    ),
    label: (milestone ?? vision).title,
    detail: milestone && vision.title,
    onPress: () => link(vision, milestone),
  });
  const items = visions.flatMap((vision) => [
    itemFor(vision),
    ...milestones
      .filter((milestone) => milestone.visionId === vision.id)
      .map((milestone) => itemFor(vision, milestone)),
  ]);

  if (visions.length === 0) return null;
  return (
    <Question title={t('scrapbook.link')}>
      <PickerField
        icon="chevron-down"
        label={t('scrapbook.linkLabel')}
        text={joinDetails(linked.vision?.title, linked.milestone?.title)}
        onPress={() => openSheet(<MenuSheet title={t('scrapbook.link')} items={items} />)}
        onClear={() => link()}
      />
    </Question>
  );
}
