import { array, boolean, mixed, object, string } from 'yup';
import { daysBetween } from './days.js';
import { amount, day, text } from './fields.js';
import { FIELDS, TEXT_LIMITS } from './records.js';
import { MAX_BREAK_DAYS } from './skips.js';
import { tidyLine, tidyParagraphs } from './text.js';
import { readAmount } from './typedAmounts.js';

// The editors' schemas: the records' own rules, over values as people type them, and the few limits
// that hold only while editing. A form is validated with `{today, decimalMark}` as its context.

export const MAX_VISION_PHOTOS = 10;
export const MAX_VISION_NOTES = 10;

const line = (field) => field.transform((typed) => typed && tidyLine(typed));

const paragraphs = (field) => field.transform((typed) => typed && tidyParagraphs(typed));

const typed = (field) =>
  field.when('$decimalMark', ([decimalMark], schema) =>
    schema.transform((_, value) =>
      typeof value === 'string' ? (readAmount(value, decimalMark).amount ?? NaN) : value,
    ),
  );

const unless = (key, is, field) => field.when(key, { is, then: () => mixed().nullable() });

const notAfterToday = (field) =>
  field.test('future', 'future', (value, { options }) => value <= options.context.today);

export const visionForm = object({
  title: line(FIELDS.vision.title),
  statement: paragraphs(FIELDS.vision.statement),
  colour: FIELDS.vision.colour,
  photos: array(),
  notes: array(object({ text: paragraphs(text(TEXT_LIMITS.text)) })),
});

export const milestoneForm = object({
  visionId: FIELDS.milestone.visionId.nullable(),
  visionTitle: unless('visionId', Boolean, line(FIELDS.vision.title)),
  title: line(FIELDS.milestone.title),
  unit: line(FIELDS.milestone.unit),
  startValue: typed(FIELDS.milestone.startValue),
  targetValue: typed(FIELDS.milestone.targetValue),
  deadline: FIELDS.milestone.deadline,
  progressMode: FIELDS.milestone.progressMode,
});

export const newMilestoneForm = milestoneForm.shape({
  deadline: FIELDS.milestone.deadline.test(
    'past',
    'past',
    (value, { options }) => value >= options.context.today,
  ),
});

export const actionForm = object({
  title: line(FIELDS.action.title),
  milestoneId: FIELDS.action.milestoneId,
  kind: FIELDS.action.kind,
  dueDate: FIELDS.action.dueDate,
  startDate: FIELDS.action.startDate,
  repeat: unless('kind', 'task', FIELDS.action.repeat),
  contribution: typed(FIELDS.action.contribution),
  asksAmount: boolean(),
  reminderTime: FIELDS.action.reminderTime,
});

export const entryForm = object({
  how: string().oneOf(['add', 'subtract', 'reading']),
  amount: typed(amount().required()).when('how', {
    is: 'reading',
    otherwise: (schema) => schema.test('zero', 'zero', (value) => value !== 0),
  }),
  date: notAfterToday(FIELDS.entry.date),
  note: paragraphs(FIELDS.entry.note),
});

export const amountForm = object({ amount: typed(FIELDS.action.contribution) });

export const readingForm = object({ amount: typed(FIELDS.completion.value) });

export const breakForm = object({
  first: day().required(),
  last: day()
    .required()
    .test('beforeFirst', 'beforeFirst', (last, { parent }) => last >= parent.first)
    .test(
      'breakTooLong',
      'breakTooLong',
      (last, { parent }) => daysBetween(parent.first, last) < MAX_BREAK_DAYS,
    ),
});

export const momentForm = object({
  title: line(FIELDS.moment.title),
  note: paragraphs(FIELDS.moment.note),
  occurredOn: FIELDS.moment.occurredOn,
  photoPath: FIELDS.moment.photoPath,
  visionId: FIELDS.moment.visionId,
  milestoneId: FIELDS.moment.milestoneId,
});

export const deletionForm = object({
  confirmation: string().test('notConfirmed', 'notConfirmed', (word) => word.trim() === 'DELETE'),
});
