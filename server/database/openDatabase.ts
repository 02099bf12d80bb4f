import { Kysely, Migrator, PostgresDialect, type Migration } from 'kysely';
import { Pool } from 'pg';

import { CREATE_TABLES } from './migrations/0001-createTables';
import type { Database, Tables } from './schema';

/** Applied in the order of their names. A released migration never changes. */
const MIGRATIONS: Record<string, Migration> = { '0001-createTables': CREATE_TABLES };

/** Below the client's timeout, so that it receives an error while the database is down. */
const CONNECTION_TIMEOUT_MS = 5000;

/**
 * Returns a connection pool on the migrated database. The pool replaces a lost connection at its
 * next use, and reports the loss to `onConnectionError`.
 */
export async function openDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
): Promise<Database> {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An `error` event without a listener ends the process. The pool emits it for idle clients only.
  pool.on('error', onConnectionError);
  pool.on('acquire', (client) => client.on('error', onConnectionError));
  pool.on('release', (_error, client) => client.off('error', onConnectionError));

  const database = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) {
    await database.destroy();
    throw new Error('cannot open or migrate the database at DATABASE_URL', { cause: error });
  }
  return database;
}
