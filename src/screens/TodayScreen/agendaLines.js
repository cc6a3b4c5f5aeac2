const UNFOLDED_TASKS = 5;

/** The lines of a day's list: headings, rows by action id, and the fold over undated tasks. */
export function agendaLines({ datedTasks, undatedTasks, habits }, sunk, isUnfolded) {
  const rows = (actions) => actions.map(({ id }) => ({ key: id, kind: 'row' }));
  const afloat = (actions) => rows(actions.filter(({ id }) => !sunk.has(id)));
  const settled = (actions) => rows(actions.filter(({ id }) => sunk.has(id)));
  const section = (key, lines) => (lines.length > 0 ? [{ key, kind: 'heading' }, ...lines] : []);

  const undated = afloat(undatedTasks);
  const folded = undated.splice(UNFOLDED_TASKS);
  const fold = folded.length > 0 ? [{ key: 'fold', kind: 'fold', count: folded.length }] : [];

  return [
    ...section('tasks', [
      ...afloat(datedTasks),
      ...undated,
      ...fold,
      ...(isUnfolded ? folded : []),
      ...settled([...datedTasks, ...undatedTasks]),
    ]),
    ...section('habits', [...afloat(habits), ...settled(habits)]),
  ];
}

export const sameLines = (a, b) =>
  a.length === b.length &&
  a.every((line, index) => line.key === b[index].key && line.count === b[index].count);
