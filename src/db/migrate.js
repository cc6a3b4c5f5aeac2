import { firstSchema } from './migrations/firstSchema';
import { inTransaction } from './sql';

// A step that has been released never changes: add another.
const STEPS = [firstSchema];

export async function migrate(sql) {
  const { user_version: version } = await sql.getFirstAsync('PRAGMA user_version');
  if (version > STEPS.length) throw new Error('This database was written by a newer Furlong.');
  for (const [index, step] of STEPS.entries()) {
    if (index < version) continue;
    await inTransaction(sql, () => sql.execAsync(`${step}; PRAGMA user_version = ${index + 1}`));
  }
}
