import { openDatabase } from '../../server/database/openDatabase';
import { createTestDatabase, type TestDatabase } from './support/createTestDatabase';

let database: TestDatabase;
beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(() => database.dropDatabase());

async function migrateDatabase() {
  const pool = await openDatabase(database.url, console.error);
  await pool.destroy();
}

test('applies a migration once when three servers start together', async () => {
  await Promise.all([migrateDatabase(), migrateDatabase(), migrateDatabase()]);

  const rows = await database.queryRows(`select from kysely_migration where name like '0001-%'`);
  expect(rows).toHaveLength(1);
});

test('refuses a database that a newer version has migrated', async () => {
  await migrateDatabase();

  await database.queryRows(`insert into kysely_migration values ('9999-future', '2999-01-01')`);

  await expect(migrateDatabase()).rejects.toMatchObject({
    cause: { message: expect.stringContaining('9999-future') },
  });
});
