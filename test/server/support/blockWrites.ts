import type { TestDatabase } from './createTestDatabase';
import { waitUntil } from './waitUntil';

/** Suspends every transaction at its first write to `tableName`. Reads continue. */
export async function blockWrites(database: TestDatabase, tableName: string) {
  const client = await database.openClient();
  await client.query(`begin; lock table ${tableName} in share mode`);

  async function countBlockedTransactions() {
    const rows = await database.queryRows(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rows.length;
  }

  return {
    waitForBlockedTransactions: (expectedCount: number) =>
      waitUntil(async () => (await countBlockedTransactions()) === expectedCount),
    releaseLock: () => client.end(),
  };
}
