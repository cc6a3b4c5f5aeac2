import { v4 } from 'uuid';
import { complete } from '../../core/completions.js';
import { photoPathFor } from '../../core/photos.js';
import { VISION_COLOURS } from '../../core/visions.js';

// Whole, valid records from just the fields that matter, for sample data, tests and benchmarks.

let lastStamp = Date.parse('2026-01-01');

export function stamped(fields) {
  lastStamp += 1;
  return { id: fields.id ?? v4(), createdAt: lastStamp, updatedAt: lastStamp, ...fields };
}

export const aVision = (fields) =>
  stamped({
    type: 'vision',
    title: 'Feel strong',
    colour: VISION_COLOURS.green,
    sortOrder: 0,
    ...fields,
  });

export const aMilestone = (vision, fields) =>
  stamped({
    type: 'milestone',
    visionId: vision.id,
    title: 'Run 10 km',
    unit: 'km',
    startValue: 0,
    targetValue: 10,
    startDate: '2027-01-01',
    deadline: '2027-03-31',
    progressMode: 'actions',
    ...fields,
  });

const anAction = (milestone, fields) =>
  stamped({
    type: 'action',
    milestoneId: milestone.id,
    sortOrder: 0,
    startDate: milestone.startDate,
    ...fields,
  });

export const aHabit = (milestone, fields) =>
  anAction(milestone, {
    kind: 'habit',
    title: 'Morning run',
    contribution: 2,
    repeat: { type: 'daily' },
    ...fields,
  });

export const aTask = (milestone, fields) =>
  anAction(milestone, { kind: 'task', title: 'Buy shoes', contribution: 1, ...fields });

export const aTick = (action, milestone, day, amount) =>
  stamped(complete({ action, milestone, day, today: day, amount }).record);

export const anEntry = (milestone, date, fields) =>
  stamped({ type: 'entry', milestoneId: milestone.id, date, ...fields });

export const aMoment = (fields) =>
  stamped({ type: 'moment', title: 'A good day', occurredOn: '2027-01-01', ...fields });

export const timesAWeek = (count) => ({ type: 'timesPerWeek', count });

export const onWeekdays = (...days) => ({ type: 'weekdays', days });

/** A vision, a milestone from 0 to 10, and a daily habit that adds 2. */
export function aGoal(milestoneFields, habitFields) {
  const vision = aVision();
  const milestone = aMilestone(vision, milestoneFields);
  const habit = aHabit(milestone, habitFields);
  return { vision, milestone, habit, records: [vision, milestone, habit] };
}

export const aPhoto = (vision, photoId) =>
  stamped({ type: 'photo', visionId: vision.id, position: 0, storagePath: photoPathFor(photoId) });
