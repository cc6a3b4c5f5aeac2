// An action's marks are its completions and its skips, each by day.

const emptyMarks = () => ({ done: new Map(), skipped: new Map() });

const NO_MARKS = emptyMarks();

/** Gives a function from an action's id to its marks. */
export function indexMarks(completions, skips) {
  const byAction = new Map();
  const marksFor = ({ actionId }) => {
    if (!byAction.has(actionId)) byAction.set(actionId, emptyMarks());
    return byAction.get(actionId);
  };
  for (const completion of completions) marksFor(completion).done.set(completion.date, completion);
  for (const skip of skips) marksFor(skip).skipped.set(skip.date, skip);
  return (actionId) => byAction.get(actionId) ?? NO_MARKS;
}

/** A habit is done for one day; a task is done for good. */
export function completionFor(action, marks, day) {
  return action.kind === 'task' ? marks.done.values().next().value : marks.done.get(day);
}
