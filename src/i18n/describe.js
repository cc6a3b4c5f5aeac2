import { tickEffect } from '../../core/completions';
import { daysBetween } from '../../core/days';
import { directionOf, isReading, toward } from '../../core/progress';
import {
  formatAmount,
  formatChange,
  formatDay,
  formatNearDay,
  formatNumber,
  formatWeekday,
  isCounted,
} from './format';
import { t } from '.';

function describeRepeat(repeat) {
  if (repeat.type === 'timesPerWeek') return t('action.timesAWeek', { count: repeat.count });
  if (repeat.type === 'daily') return t('action.daily');
  return repeat.days.map((weekday) => formatWeekday(weekday, 'short')).join(', ');
}

export function describeSchedule(action, today) {
  if (action.kind === 'habit') return describeRepeat(action.repeat);
  return action.dueDate ? formatNearDay(action.dueDate, today) : t('action.anyDay');
}

/** What a tick will do to the milestone; null when it does nothing. */
function describeTick(action, milestone) {
  const effect = tickEffect(action, milestone);
  if (effect === 'reading') return t('action.entersReading');
  if (action.asksAmount)
    return milestone.unit
      ? t('action.entersUnit', { unit: milestone.unit })
      : t('action.entersAmount');
  if (effect === 'nothing' || action.contribution === 0) return null;
  return formatChange(toward(milestone, action.contribution), milestone.unit);
}

/** What an entry or a completion did; null when it did nothing. */
export function describeEntry(entry, unit) {
  if (isReading(entry)) return formatAmount(entry.reading, unit);
  return entry.delta == null ? null : formatChange(entry.delta, unit);
}

export const describeEffect = (action, milestone, completion) =>
  completion ? describeEntry(completion, milestone.unit) : describeTick(action, milestone);

export function describeValues(milestone, currentValue) {
  const { targetValue, unit } = milestone;
  // "89 of 80 kg" would make no sense.
  return directionOf(milestone) > 0
    ? t('milestone.valuesUp', {
        current: formatNumber(currentValue),
        target: formatAmount(targetValue, unit),
      })
    : t('milestone.valuesDown', {
        current: formatAmount(currentValue, unit),
        target: formatNumber(targetValue),
      });
}

export function describeTiming({ milestone, standing, achieved, benched }, today) {
  if (achieved) return t('milestone.achievedOn', { day: formatDay(standing.achieved.on, today) });
  if (benched) return t('common.benched');
  const count = daysBetween(today, milestone.deadline);
  if (count < 0) return t('milestone.pastDeadline');
  return count === 0
    ? t('milestone.dueToday')
    : t('milestone.daysLeft', { count, days: formatNumber(count) });
}

export function describePace({ amount, period, daysForOne }, unit) {
  // Nobody reads 0.37 books a week.
  return amount < 1 && (!unit || isCounted(unit))
    ? t('outlook.every', { count: daysForOne, amount: formatAmount(1, unit) })
    : t(`outlook.per.${period}`, { amount: formatAmount(amount, unit) });
}

/** Refused edits and failed requests carry a `reason`. Anything else gets the `fallback` one. */
export const describeFailure = (error, fallback = 'unexpected') =>
  t([`failures.${error.reason}`, `failures.${fallback}`]);
