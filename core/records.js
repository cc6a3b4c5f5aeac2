import { array, boolean, mixed, number, object, string, ValidationError } from 'yup';
import { WEEKDAYS } from './days.js';
import {
  amount,
  day,
  id,
  instant,
  photoPath,
  rank,
  requiredText,
  rule,
  text,
  time,
} from './fields.js';

export const LATEST_DAY_START = 6;
export const TEXT_LIMITS = { title: 80, statement: 500, text: 300, unit: 16, note: 500 };
const MAX_PERIODS = 1000;

const title = requiredText(TEXT_LIMITS.title);

const benched = array(
  object({ from: day().required(), until: day().nullable() }).noUnknown().required(),
)
  .max(MAX_PERIODS)
  .nullable();

const repeat = object({
  type: string().oneOf(['daily', 'weekdays', 'timesPerWeek']).required(),
  days: array(number().oneOf(WEEKDAYS).required())
    .max(WEEKDAYS.length)
    .nullable()
    .when('type', { is: 'weekdays', then: (days) => days.required().min(1) }),
  count: number()
    .oneOf(WEEKDAYS)
    .nullable()
    .when('type', { is: 'timesPerWeek', then: (count) => count.required() }),
})
  .noUnknown()
  .default(undefined);

const movement = {
  milestoneId: id().required(),
  date: day().required(),
  delta: amount().nullable(),
  reading: amount()
    .nullable()
    .test(rule('alone', "can't be given with a delta", (_, { parent }) => parent.delta == null)),
  // An amount logged after its day, which falls before that day's readings.
  backdated: boolean().nullable(),
};

const SETTING_VALUES = new Map([
  ['timezone', requiredText(64)],
  ['reminderEnabled', boolean().required()],
  ['dayStartHour', number().integer().min(0).max(LATEST_DAY_START).required()],
]);

/** Each type's own fields. The editors build their forms from these too. */
export const FIELDS = {
  vision: {
    title,
    statement: text(TEXT_LIMITS.statement).nullable(),
    colour: string()
      .matches(/^#[\da-f]{6}$/i, '${path} must be #rrggbb')
      .required(),
    sortOrder: rank().required(),
    benched,
  },
  photo: {
    visionId: id().required(),
    position: rank().required(),
    storagePath: photoPath().required(),
  },
  note: {
    visionId: id().required(),
    position: rank().required(),
    text: requiredText(TEXT_LIMITS.text),
  },
  milestone: {
    visionId: id().required(),
    title,
    unit: text(TEXT_LIMITS.unit).nullable(),
    startValue: amount().required(),
    targetValue: amount()
      .required()
      .test(
        rule(
          'sameAsStart',
          'must differ from startValue',
          (value, { parent }) => value !== parent.startValue,
        ),
      ),
    startDate: day().nullable(),
    deadline: day().required(),
    progressMode: string().oneOf(['actions', 'manual']).required(),
    benched,
  },
  action: {
    milestoneId: id().required(),
    title,
    kind: string().oneOf(['task', 'habit']).required(),
    contribution: amount().min(0).required(),
    asksAmount: boolean().nullable(),
    sortOrder: rank().required(),
    startDate: day().required(),
    dueDate: day().nullable(),
    repeat: repeat.nullable().when('kind', { is: 'habit', then: (schema) => schema.required() }),
    pastRepeats: array(
      object({ until: day().required(), repeat: repeat.required() }).noUnknown().required(),
    )
      .max(MAX_PERIODS)
      .nullable(),
    reminderTime: time().nullable(),
    benched,
  },
  completion: { ...movement, actionId: id().required(), value: amount().required() },
  skip: { actionId: id().required(), date: day().required(), onBreak: boolean().nullable() },
  entry: {
    ...movement,
    delta: movement.delta.test(
      'moves',
      'an entry needs a delta or a reading',
      (delta, { parent }) => (delta ?? parent.reading) != null,
    ),
    note: text(TEXT_LIMITS.note).nullable(),
  },
  moment: {
    title,
    note: text(TEXT_LIMITS.note).nullable(),
    occurredOn: day().required(),
    photoPath: photoPath().nullable(),
    visionId: id().nullable(),
    milestoneId: id().nullable(),
  },
  setting: {
    key: string()
      .oneOf([...SETTING_VALUES.keys()])
      .required(),
    value: mixed().when('key', ([key], anything) => SETTING_VALUES.get(key) ?? anything),
  },
};

const RECORD_TYPES = Object.keys(FIELDS);

export const PARENT_TYPE = {
  photo: 'vision',
  note: 'vision',
  milestone: 'vision',
  action: 'milestone',
  completion: 'milestone',
  skip: 'action',
  entry: 'milestone',
};

export const PARENT_TYPES = [...new Set(Object.values(PARENT_TYPE))];

export function parentIdOf(record) {
  const parentType = PARENT_TYPE[record.type];
  return (parentType && record[`${parentType}Id`]) ?? null;
}

export const isLiving = (record) => record != null && record.deletedAt == null;

/** If these could come back, a late rename would return them without their contents. */
export const isFinal = (record) =>
  !isLiving(record) && ['vision', 'milestone'].includes(record.type);

export const tombstoneOf = ({ type, id }, updatedAt, deletedAt = updatedAt) => ({
  type,
  id,
  updatedAt,
  deletedAt,
});

const recordSchema = (fields) =>
  object({
    type: string(),
    id: id().required(),
    updatedAt: instant().required(),
    ...fields,
  }).noUnknown('unknown fields: ${unknown}');

const TOMBSTONE = recordSchema({ deletedAt: instant().required() });

const SCHEMAS = new Map(
  RECORD_TYPES.map((type) => [
    type,
    recordSchema({ createdAt: instant().required(), ...FIELDS[type] }),
  ]),
);

/** Says what is wrong with a record, or gives null when it can be stored. */
export function problemWith(record) {
  if (!SCHEMAS.has(record?.type)) return `type must be one of: ${RECORD_TYPES.join(', ')}`;
  const schema = isLiving(record) ? SCHEMAS.get(record.type) : TOMBSTONE;
  try {
    schema.validateSync(record, { strict: true, disableStackTrace: true });
    return null;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.message;
  }
}
