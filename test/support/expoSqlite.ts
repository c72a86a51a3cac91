import { nodeSqlite } from './sqlite';

/** What expo-sqlite's `openDatabaseAsync` resolves to, over SQLite for Node. */
export async function openExpoDatabase(file?: string) {
  const { exec, all, run } = await nodeSqlite(file).connect();
  return { execAsync: exec, getAllAsync: all, runAsync: run };
}
