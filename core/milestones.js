import { isAmount, sumOf, toThousandths } from './amounts.js';
import { isBenched } from './bench.js';
import { patch, remove } from './changes.js';
import { addDays, DAY_MS, dayOfNumber, daysBetween, earliest, LAST_DAY } from './days.js';
import { byAge } from './order.js';
import { shortfall, toward } from './progress.js';
import { compareText } from './text.js';

const SHORTEST_NEXT_DAYS = 7;

const spanOf = ({ startValue, targetValue }) => sumOf([targetValue, -startValue]);

/** The day that it was set, or that of its first entry if that is earlier. */
export function firstDayOf(milestone, standing) {
  const setOn = milestone.startDate ?? dayOfNumber(Math.floor(milestone.createdAt / DAY_MS));
  return earliest(setOn, standing.first?.day ?? setOn, milestone.deadline);
}

/** Those under way by nearest deadline, then the achieved, then the benched. */
export function sortMilestones(milestones, standings) {
  const group = (milestone) =>
    isBenched(milestone) ? 2 : Number(Boolean(standings[milestone.id]?.achieved));
  return [...milestones].sort(
    (a, b) => group(a) - group(b) || compareText(a.deadline, b.deadline) || byAge(a, b),
  );
}

/** A draft of the milestone to follow this one. Past a target reached by readings, the next is the user's to say. */
export function nextMilestoneAfter(milestone, standing, today) {
  const { visionId, unit, progressMode } = milestone;
  const startValue = standing.lastReading ?? milestone.startValue;
  const days = Math.max(
    SHORTEST_NEXT_DAYS,
    daysBetween(firstDayOf(milestone, standing), milestone.deadline),
  );
  return {
    visionId,
    unit,
    progressMode,
    startValue,
    targetValue:
      shortfall(milestone, toThousandths(startValue)) > 0n ? milestone.targetValue : null,
    deadline: earliest(addDays(today, days), LAST_DAY),
  };
}

/**
 * Where a milestone's tasks add up exactly to its target, the target that keeps it so once their
 * sum changes by `difference`. Otherwise null.
 */
export function targetFollowingTasks(milestone, contributions, difference) {
  if (milestone.progressMode !== 'actions' || difference === 0) return null;
  if (sumOf(contributions) !== Math.abs(spanOf(milestone))) return null;
  const target = sumOf([milestone.targetValue, toward(milestone, difference)]);
  return target !== milestone.startValue && isAmount(target) ? target : null;
}

/**
 * Deletes a vision or a milestone. Completions go with it, so a habit that has moved elsewhere
 * starts after the last of them, and its rate doesn't fall.
 */
export function removeWithHistory(item, movedHabits) {
  const restarts = movedHabits
    .filter(({ habit, lastDay }) => lastDay >= habit.startDate)
    .map(({ habit, lastDay }) => patch(habit, { startDate: addDays(lastDay, 1) }));
  return [...restarts, remove(item)];
}
