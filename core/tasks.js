import { addMonths, LAST_DAY } from './days.js';
import { compareText } from './text.js';

const MAX_MONTHLY_COPIES = 480;

/** A dated task again each month up to the deadline, except where one of its title is due already. */
export function monthlyCopies(task, deadline, siblings) {
  const { id, createdAt, updatedAt, ...fields } = task;
  const taken = new Set(
    siblings.filter(({ title }) => title === task.title).map(({ dueDate }) => dueDate),
  );
  const days = [];
  for (let months = 1; months <= MAX_MONTHLY_COPIES; months += 1) {
    // Counted from the first, so that the 31st comes back after a short month.
    const day = addMonths(task.dueDate, months);
    if (day > deadline) break;
    if (!taken.has(day)) days.push(day);
  }
  return days.map((dueDate, index) => ({
    ...fields,
    dueDate,
    sortOrder: task.sortOrder + index + 1,
  }));
}

export const byDueDate = (a, b) => compareText(a.dueDate ?? LAST_DAY, b.dueDate ?? LAST_DAY);
