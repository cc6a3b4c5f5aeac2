import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { weeklyCountOn } from '../../../core/schedule';
import { ActionMenu } from '../../components/actions/ActionMenu';
import { ActionRow } from '../../components/actions/ActionRow';
import { useTick } from '../../components/actions/useTick';
import { MilestoneRing } from '../../components/milestones/MilestoneRing';
import { Tappable } from '../../components/Tappable';
import { t } from '../../i18n';
import { describeEffect } from '../../i18n/describe';
import { briefly, formatPercent, joinDetails } from '../../i18n/format';
import { selectCompletion, selectTimesDoneInWeek } from '../../redux/selectors/days';
import { selectAction, selectMilestoneView } from '../../redux/selectors/plan';
import { TARGET } from '../../theme/tokens';

function selectRow(state, actionId, day) {
  const action = selectAction(state, actionId);
  if (!action) return null;
  const completion = selectCompletion(state, action, day);
  const count = action.kind === 'habit' && weeklyCountOn(action, day);
  const done = count && selectTimesDoneInWeek(state, actionId, day);
  // A tick stays with the milestone that it moved, even once its habit has gone on to another.
  const { milestone, vision, percent, achieved, benched } = selectMilestoneView(
    state,
    (completion ?? action).milestoneId,
  );
  return { action, completion, count, done, milestone, vision, percent, achieved, benched };
}

export const AgendaRow = memo(function AgendaRow({ actionId, day, today }) {
  const navigation = useNavigation();
  const tick = useTick();
  const row = useSelector((state) => selectRow(state, actionId, day), shallowEqual);
  if (!row) return null;

  const { action, completion, count, done, milestone, vision, percent } = row;
  const otherDay = day === today ? undefined : day;
  // Unticking would take an earlier day's row, and its amount, out of sight.
  const isAmountToCorrect = day < today && action.asksAmount;
  const effect = describeEffect(action, milestone, completion);

  return (
    <ActionRow
      action={action}
      colour={vision.colour}
      detail={joinDetails(
        briefly(milestone.title),
        effect,
        count && t('action.weekCount', { done, count }),
      )}
      done={Boolean(completion)}
      disabled={day > today}
      onPress={isAmountToCorrect ? undefined : () => tick(action, otherDay)}
      menu={<ActionMenu action={action} day={otherDay} completion={completion} />}
    >
      <Tappable
        aria-label={t('action.openMilestone', {
          title: milestone.title,
          percent: formatPercent(percent),
        })}
        onPress={() => navigation.navigate('MilestoneDetail', { id: milestone.id })}
        style={styles.ring}
      >
        <MilestoneRing view={row} size={40} />
      </Tappable>
    </ActionRow>
  );
});

const styles = StyleSheet.create({
  ring: {
    width: TARGET,
    marginLeft: -8,
    marginRight: -4,
    borderRadius: TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
