import { randomBytes } from 'node:crypto';

import { Client, type QueryResultRow } from 'pg';

import {
  createDatabaseIfMissing,
  DEV_DATABASE_URL,
  replaceDatabaseName,
  runMaintenanceQuery,
} from '../../../dev/database';
import { formatErrorChain } from '../../../server/runServer';

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** Creates an empty database with a random name on the server at DATABASE_URL. */
export async function createTestDatabase() {
  const name = `boltlings_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(DEV_DATABASE_URL, name);
  await createDatabaseIfMissing(url).catch((error: unknown) => {
    throw new Error(
      `cannot use PostgreSQL at DATABASE_URL (${formatErrorChain(error)}); see docs/server.md`,
    );
  });

  async function openClient(): Promise<Client> {
    const client = new Client({ connectionString: url, application_name: 'test' });
    await client.connect();
    return client;
  }

  return {
    url,
    openClient,

    async queryRows<Row extends QueryResultRow>(text: string, values?: unknown[]) {
      const client = await openClient();
      try {
        return (await client.query<Row>(text, values)).rows;
      } finally {
        await client.end();
      }
    },

    /** Ends the server's connections to this database, as a restart of PostgreSQL does. */
    async terminateConnections() {
      await runMaintenanceQuery(
        url,
        `select pg_terminate_backend(pid, 30000) from pg_stat_activity
         where datname = $1 and usename = current_user and application_name <> 'test'`,
        [name],
      );
    },

    async setAcceptsConnections(isAccepting: boolean) {
      await runMaintenanceQuery(url, `alter database ${name} allow_connections ${isAccepting}`);
    },

    async dropDatabase() {
      await runMaintenanceQuery(url, `drop database if exists ${name}`);
    },
  };
}
