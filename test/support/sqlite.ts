import initSqlJs from 'sql.js';

const engine = initSqlJs();

/** A real SQLite in memory, behind the interface that a phone's has. */
export async function memoryConnection(bytes?: Uint8Array) {
  const database = new (await engine).Database(bytes);
  return {
    database,
    query: async (sql: string, params = []) => database.exec(sql, params)[0]?.values ?? [],
  };
}
