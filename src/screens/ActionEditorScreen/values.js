import { weekdayOf } from '../../../core/days';
import { asTyped } from '../../components/form/useEditorForm';

/** The form holds an answer for every kind and rule, so that switching between them loses none. */
export function valuesOf(action, { milestoneId, day }, today) {
  return {
    title: action?.title ?? '',
    milestoneId: action?.milestoneId ?? milestoneId,
    kind: action?.kind ?? 'task',
    dueDate: (action ? action.dueDate : day) ?? null,
    startDate: action?.startDate ?? day ?? today,
    repeat: {
      type: action?.repeat?.type ?? 'daily',
      days: action?.repeat?.days ?? [weekdayOf(day ?? today)],
      count: action?.repeat?.count ?? 3,
    },
    contribution: asTyped(action?.contribution ?? 1),
    asksAmount: action?.asksAmount ?? false,
    reminderTime: action?.reminderTime ?? null,
  };
}

function ruleOf({ type, days, count }) {
  if (type === 'daily') return { type };
  return type === 'weekdays' ? { type, days } : { type, count };
}

export function fieldsOf({ dueDate, repeat, asksAmount, ...values }) {
  const isHabit = values.kind === 'habit';
  return {
    ...values,
    asksAmount: asksAmount || null,
    dueDate: isHabit ? null : dueDate,
    repeat: isHabit ? ruleOf(repeat) : null,
  };
}
