import { Client, escapeIdentifier } from 'pg';

/** The development database. Tests and benchmarks create their own on the same server. */
export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://boltlings:boltlings@localhost:5432/boltlings';

const CONNECTION_TIMEOUT_MS = 10_000;

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs one statement in the `postgres` database of the server of `databaseUrl`. */
export async function runMaintenanceQuery(databaseUrl: string, text: string, values?: string[]) {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery(
    databaseUrl,
    'select from pg_database where datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    // A cluster that was created under the C locale defaults to SQL_ASCII.
    await runMaintenanceQuery(
      databaseUrl,
      `create database ${escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
  }
}
