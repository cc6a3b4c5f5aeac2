import { addDays, addMonths, daysFrom, weekdayOf } from '../../core/days.js';
import { VISION_COLOURS } from '../../core/visions.js';
import {
  aHabit,
  aMilestone,
  aMoment,
  anEntry,
  aTask,
  aTick,
  aVision,
  onWeekdays,
  stamped,
  timesAWeek,
} from './records.js';

function health(today, day) {
  const vision = aVision({
    title: 'Run a half marathon',
    statement: 'Cross the line in spring, smiling, with breath to spare.',
  });
  const distance = aMilestone(vision, {
    title: 'Run 150 km',
    targetValue: 150,
    startDate: day(-28),
    deadline: day(24),
  });
  const runDays = [0, 2, 4].map((offset) => weekdayOf(day(offset))).sort();
  const run = aHabit(distance, { contribution: 5, repeat: onWeekdays(...runDays), sortOrder: 3 });
  const first = aMilestone(vision, {
    title: 'First ten runs',
    unit: 'runs',
    startDate: day(-60),
    deadline: day(-25),
  });
  const weight = aMilestone(vision, {
    title: 'Get to 80 kg',
    unit: 'kg',
    startValue: 92,
    targetValue: 80,
    progressMode: 'manual',
    startDate: day(-45),
    deadline: day(140),
  });
  const weighIn = aHabit(weight, {
    title: 'Weigh in',
    asksAmount: true,
    repeat: onWeekdays(weekdayOf(day(-3))),
  });
  return [
    ...[vision, distance, run, first, weight, weighIn],
    stamped({
      type: 'note',
      visionId: vision.id,
      position: 0,
      text: 'Slow kilometres count the same as fast ones.',
    }),
    aTask(distance, { title: 'Book the gait check', contribution: 0, dueDate: today }),
    aTask(distance, { title: 'Riverside race', contribution: 15, dueDate: day(16) }),
    ...daysFrom(day(-28), day(-1))
      .filter((date) => runDays.includes(weekdayOf(date)))
      .map((date) => aTick(run, distance, date)),
    ...[91.4, 90.9, 91.1, 90, 89.2, 88.6].map((kilos, week) =>
      aTick(weighIn, weight, day(-38 + 7 * week), kilos),
    ),
    anEntry(first, day(-45), { delta: 4 }),
    anEntry(first, day(-30), { delta: 6 }),
    aMoment({
      title: 'First ten runs',
      note: 'The hill by the bridge has stopped being a hill.',
      occurredOn: day(-30),
      visionId: vision.id,
      milestoneId: first.id,
    }),
  ];
}

function money(today, day) {
  const vision = aVision({
    title: 'A year of freedom',
    colour: VISION_COLOURS.orange,
    sortOrder: 1,
  });
  const card = aMilestone(vision, {
    title: 'Pay off the card',
    unit: '€',
    startValue: 3000,
    targetValue: 0,
    startDate: day(-125),
    deadline: day(100),
  });
  const lunch = aHabit(card, {
    title: 'Pack a lunch',
    contribution: 8,
    startDate: day(-20),
    sortOrder: 1,
  });
  const payments = [-4, -3, -2, -1, 1, 2].map((months) =>
    aTask(card, { title: 'Monthly payment', contribution: 400, dueDate: addMonths(today, months) }),
  );
  return [
    ...[vision, card, lunch, ...payments],
    aTask(card, { title: 'Sell the old bike', contribution: 120 }),
    ...payments
      .filter(({ dueDate }) => dueDate < today)
      .map((task) => aTick(task, card, task.dueDate)),
    ...daysFrom(day(-20), day(-1))
      .filter((_, index) => index % 6 !== 2)
      .map((date) => aTick(lunch, card, date)),
  ];
}

function writing(today, day) {
  const vision = aVision({ title: 'Write my novel', colour: VISION_COLOURS.violet, sortOrder: 2 });
  const draft = aMilestone(vision, {
    title: 'First draft',
    unit: 'words',
    targetValue: 60000,
    startDate: day(-35),
    deadline: day(110),
  });
  const write = aHabit(draft, { title: 'Write before work', contribution: 500, asksAmount: true });
  const books = aMilestone(vision, {
    title: 'Study ten novels',
    unit: 'books',
    startDate: day(-70),
    deadline: day(75),
  });
  const read = aHabit(books, {
    title: 'Read a chapter',
    contribution: 0,
    repeat: timesAWeek(4),
    startDate: day(-14),
    sortOrder: 2,
  });
  return [
    ...[vision, draft, write, books, read],
    ...daysFrom(day(-35), day(-1))
      .filter((_, index) => index % 8 !== 5)
      .map((date, index) => aTick(write, draft, date, 320 + ((index * 130) % 450))),
    ...[-13, -11, -9, -8, -6, -4, -2].map((offset) => aTick(read, books, day(offset))),
    ...[-58, -44, -31, -17, -5].map((offset) => anEntry(books, day(offset), { delta: 1 })),
    aMoment({ title: 'Chapter three found its ending', occurredOn: day(-6), visionId: vision.id }),
  ];
}

/** Three visions, a few weeks in. */
export function sampleAccount(today) {
  return [health, money, writing].flatMap((vision) =>
    vision(today, (offset) => addDays(today, offset)),
  );
}
