import { addDays, daysFrom } from '../../core/days.js';
import { VISION_COLOURS } from '../../core/visions.js';
import { aHabit, aMilestone, aMoment, anEntry, aTask, aTick, aVision } from './records.js';

const several = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** Daily habits, all done for `days` up to yesterday, with a task, a reading and a moment each week for every 30. */
export function generatedAccount({ habits: habitCount, days, today }) {
  const dates = { startDate: addDays(today, -days), deadline: addDays(today, 200) };
  const visions = several(3, (index) =>
    aVision({ title: `Vision ${index}`, colour: Object.values(VISION_COLOURS)[index] }),
  );
  const milestones = several(Math.max(5, habitCount / 6), (index) =>
    aMilestone(visions[index % 3], {
      ...dates,
      title: `Milestone ${index}`,
      targetValue: 30 * (days + 200),
    }),
  );
  const weight = aMilestone(visions[0], {
    ...dates,
    title: 'Weight',
    startValue: 95,
    targetValue: 70,
    progressMode: 'manual',
  });
  const milestoneOf = (index) => milestones[index % milestones.length];
  const habits = several(habitCount, (index) =>
    aHabit(milestoneOf(index), { title: `Habit ${index}`, sortOrder: index }),
  );

  function weeklyRecords(day, index) {
    const task = aTask(milestoneOf(index), { title: `Task ${index}`, dueDate: day });
    return [
      task,
      aTick(task, milestoneOf(index), day),
      anEntry(weight, day, { reading: 90 - (index % 11) }),
      aMoment({ occurredOn: day }),
    ];
  }

  const history = daysFrom(dates.startDate, addDays(today, -1)).flatMap((day, dayIndex) => [
    ...habits.map((habit, index) => aTick(habit, milestoneOf(index), day)),
    ...several(dayIndex % 7 === 0 ? Math.ceil(habitCount / 30) : 0, (index) =>
      weeklyRecords(day, dayIndex + index),
    ).flat(),
  ]);
  return [...visions, ...milestones, weight, ...habits].concat(history);
}
