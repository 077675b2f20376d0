import { memoryConnection } from './sqlite';

/** The part of expo-sqlite that the app calls, over a real SQLite. */
export async function openDatabaseAsync() {
  const { database } = await memoryConnection();
  return {
    async prepareAsync(sql) {
      const statement = database.prepare(sql);
      return {
        finalizeAsync: async () => void statement.free(),
        async executeForRawResultAsync(params) {
          statement.bind(params);
          const rows = [];
          while (statement.step()) rows.push(statement.get());
          return { getAllAsync: async () => rows };
        },
      };
    },
  };
}
