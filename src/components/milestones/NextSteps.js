import { useSelector } from 'react-redux';
import { t } from '../../i18n';
import { queries } from '../../redux/queries';
import { selectRunningHabitsOf } from '../../redux/selectors/plan';
import { benchHabitsOf } from '../../redux/thunks/milestones';
import { addToScrapbook } from '../../redux/thunks/moments';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { useEdit, useOpenEditor } from '../useEdit';

/** What is offered once a milestone is achieved or past its deadline. */
export function NextSteps({ view: { milestone, achieved }, onLeave }) {
  const { id } = milestone;
  const run = useEdit();
  const openEditor = useOpenEditor();
  const hasHabits = useSelector((state) => selectRunningHabitsOf(state, id).length > 0);
  const hasMoment = queries.useMilestoneHistoryQuery(id).data?.hasMoment;

  function setNext() {
    onLeave?.();
    openEditor('MilestoneEditor', { followsId: id });
  }

  function benchHabits() {
    onLeave?.();
    run(benchHabitsOf(id), t('milestone.habitsBenched'));
  }

  return (
    <>
      {achieved && hasMoment && (
        <Banner isNews icon="book-heart-outline" text={t('milestone.addedToScrapbook')} />
      )}
      {achieved && !hasMoment && (
        <Button
          icon="book-heart-outline"
          label={t('milestone.addToScrapbook')}
          onPress={() => run(addToScrapbook(id))}
        />
      )}
      <Button kind="tinted" label={t('milestone.setNext')} onPress={setNext} />
      {hasHabits && (
        <Button kind="tinted" label={t('milestone.benchHabits')} onPress={benchHabits} />
      )}
    </>
  );
}
