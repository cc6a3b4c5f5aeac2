import { isBenched } from '../../../core/bench';
import { ActionMenu } from '../../components/actions/ActionMenu';
import { ActionRow } from '../../components/actions/ActionRow';
import { useTick, useUntick } from '../../components/actions/useTick';
import { t } from '../../i18n';
import { describeEffect, describeSchedule } from '../../i18n/describe';
import { formatDay, formatNearDay, joinDetails } from '../../i18n/format';

export function LinkedActionRow({ action, completion, view, today }) {
  const tick = useTick();
  const untick = useUntick();
  const isDoneTask = action.kind === 'task' && Boolean(completion);
  const startsLater = action.kind === 'habit' && action.startDate > today;

  return (
    <ActionRow
      action={action}
      colour={view.vision.colour}
      detail={joinDetails(
        isDoneTask ? formatNearDay(completion.date, today) : describeSchedule(action, today),
        startsLater && t('action.from', { day: formatDay(action.startDate, today) }),
        describeEffect(
          action,
          view.milestone,
          completion?.milestoneId === action.milestoneId && completion,
        ),
      )}
      done={Boolean(completion)}
      disabled={view.benched || isBenched(action)}
      onPress={() => (isDoneTask ? untick(action, completion) : tick(action))}
      menu={<ActionMenu isPlanning action={action} completion={completion} />}
    />
  );
}
