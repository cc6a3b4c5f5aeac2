import { fromThousandths } from './amounts.js';
import { benchedSince, isBenched } from './bench.js';
import { progressOf } from './progress.js';
import { FIELDS } from './records.js';

// How each record reads in an export: every field present, ISO timestamps, and what is derived.

const timestamp = (instant) => new Date(instant).toISOString();

export function row(record, derived) {
  const fields = { id: record.id };
  for (const name of Object.keys(FIELDS[record.type])) fields[name] = record[name] ?? null;
  return Object.assign(fields, derived, {
    createdAt: timestamp(record.createdAt),
    updatedAt: timestamp(record.updatedAt),
  });
}

export function visionRow(vision, userId) {
  const since = benchedSince(vision);
  return row(vision, {
    userId,
    state: since ? 'benched' : 'active',
    benchedAt: since && timestamp(since),
  });
}

export function milestoneRow(milestone, vision, standing) {
  const { currentValue, achieved } = progressOf(milestone, standing);
  const unbenchedState = achieved ? 'achieved' : 'active';
  return row(milestone, {
    currentValue,
    state: isBenched(milestone, vision) ? 'benched' : unbenchedState,
    achievedAt: achieved ? timestamp(standing.achieved.at) : null,
  });
}

export function actionRow(lineage, hasCompletion) {
  const [action] = lineage;
  const openState = isBenched(...lineage) ? 'benched' : 'active';
  return row(action, { state: action.kind === 'task' && hasCompletion ? 'done' : openState });
}

export function progressEntryRow(record, before, after) {
  const isTick = record.type === 'completion';
  return {
    id: record.id,
    milestoneId: record.milestoneId,
    date: record.date,
    delta: fromThousandths(BigInt(after.value) - BigInt(before.value)),
    reading: record.reading ?? null,
    note: record.note ?? null,
    source: isTick ? 'action' : 'manual',
    completionId: isTick ? record.id : null,
    createdAt: timestamp(record.createdAt),
  };
}
