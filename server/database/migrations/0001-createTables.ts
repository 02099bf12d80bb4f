import { sql, type Kysely, type Migration } from 'kysely';

async function createSignInTables({ schema }: Kysely<unknown>) {
  await schema
    .createTable('accounts')
    .addColumn('id', 'uuid', (column) => column.primaryKey().defaultTo(sql`gen_random_uuid()`))
    .addColumn('email_hash', 'text', (column) => column.notNull().unique())
    // Change times have the precision of a JavaScript Date, so a cursor returns unchanged.
    .addColumn('last_changed_at', 'timestamptz(3)', (column) =>
      column.notNull().defaultTo(sql`now()`),
    )
    .addColumn('sounds_removed_at', 'timestamptz(3)')
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('token_hash', 'text', (column) => column.primaryKey())
    .addColumn('account_id', 'uuid', (column) =>
      column.notNull().references('accounts.id').onDelete('cascade'),
    )
    .addColumn('last_used_at', 'timestamptz', (column) => column.notNull().defaultTo(sql`now()`))
    .execute();
  await schema.createIndex('sessions_by_account').on('sessions').column('account_id').execute();

  await schema
    .createTable('sign_in_codes')
    .addColumn('id', 'bigint', (column) => column.primaryKey().generatedAlwaysAsIdentity())
    .addColumn('email_hash', 'text', (column) => column.notNull())
    .addColumn('code_hash', 'text', (column) => column.notNull())
    .addColumn('status', 'text', (column) => column.notNull())
    .addColumn('wrong_attempt_count', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('created_at', 'timestamptz', (column) => column.notNull().defaultTo(sql`now()`))
    .execute();
  await schema
    .createIndex('sign_in_codes_by_email')
    .on('sign_in_codes')
    .column('email_hash')
    .execute();
}

async function createRecordTables({ schema }: Kysely<unknown>) {
  const defineAccountTable = (tableName: string) =>
    schema
      .createTable(tableName)
      .addColumn('account_id', 'uuid', (column) =>
        column.references('accounts.id').onDelete('cascade'),
      )
      .addColumn('id', 'uuid')
      .addColumn('changed_at', 'timestamptz(3)', (column) => column.notNull())
      .addPrimaryKeyConstraint(`${tableName}_pkey`, ['account_id', 'id']);

  await defineAccountTable('profiles')
    .addColumn('record', 'jsonb', (column) => column.notNull())
    .execute();

  await defineAccountTable('deleted_profiles').execute();

  await defineAccountTable('robots')
    .addColumn('profile_id', 'uuid', (column) => column.notNull())
    .addColumn('is_deleted', 'boolean', (column) => column.notNull())
    .addColumn('record', 'jsonb', (column) => column.notNull())
    .addForeignKeyConstraint(
      'robots_profile_fkey',
      ['account_id', 'profile_id'],
      'profiles',
      ['account_id', 'id'],
      (constraint) => constraint.onDelete('cascade'),
    )
    .execute();
  await schema
    .createIndex('robots_by_change_time')
    .on('robots')
    .columns(['account_id', 'changed_at'])
    .execute();
  await schema
    .createIndex('robots_by_profile')
    .on('robots')
    .columns(['account_id', 'profile_id', 'is_deleted'])
    .execute();

  await defineAccountTable('sounds')
    .addColumn('robot_id', 'uuid', (column) => column.notNull())
    .addColumn('duration_ms', 'integer', (column) => column.notNull())
    .addColumn('filter', 'text', (column) => column.notNull())
    .addColumn('bytes', 'bytea', (column) => column.notNull())
    .addUniqueConstraint('sounds_robot_key', ['account_id', 'robot_id'])
    .addForeignKeyConstraint(
      'sounds_robot_fkey',
      ['account_id', 'robot_id'],
      'robots',
      ['account_id', 'id'],
      (constraint) => constraint.onDelete('cascade'),
    )
    .execute();
}

export const CREATE_TABLES: Migration = {
  async up(database) {
    await createSignInTables(database);
    await createRecordTables(database);
  },
};
