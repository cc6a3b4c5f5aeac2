import Database from 'better-sqlite3';

/** expo-sqlite's API over better-sqlite3. `beforeWrite` can throw to make a write fail. */
export function sqliteOn(disk, beforeWrite = () => {}) {
  async function open(name) {
    if (!disk.has(name)) disk.set(name, new Database(':memory:'));
    let database = disk.get(name);

    const sql = {
      async execAsync(statements) {
        if (statements !== 'ROLLBACK') beforeWrite();
        database.exec(statements);
      },
      async runAsync(statement, params = []) {
        beforeWrite();
        database.prepare(statement).run(...params);
      },
      getAllAsync: async (query, params = []) => [...database.prepare(query).all(...params)],
      getFirstAsync: async (query, params = []) => database.prepare(query).get(...params) ?? null,
      async withTransactionAsync(work) {
        await sql.execAsync('BEGIN');
        try {
          await work();
          await sql.execAsync('COMMIT');
        } catch (error) {
          await sql.execAsync('ROLLBACK');
          throw error;
        }
      },
      async closeAsync() {
        database = null;
      },
    };
    return sql;
  }

  return { open, remove: async (name) => disk.delete(name) };
}
