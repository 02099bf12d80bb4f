import type { ColumnType, Generated, Kysely } from 'kysely';

import type { Profile, Robot, SoundFilter } from '@/domain/records';

/** pg reads a jsonb column as a parsed value, and writes an object as JSON. */
type SyncedRow<SyncedRecord> = AccountRow & { record: SyncedRecord };

type AccountRow = {
  account_id: string;
  id: string;
  /** The time at which the server stored the change. `GET /sync` compares `since` with it. */
  changed_at: Date;
};

export type Tables = {
  accounts: {
    id: Generated<string>;
    email_hash: string;
    last_changed_at: Generated<Date>;
    sounds_removed_at: Date | null;
  };
  sessions: {
    token_hash: string;
    account_id: string;
    last_used_at: Generated<Date>;
  };
  sign_in_codes: {
    /** A bigint, which pg reads as a string. It orders the codes of an address. */
    id: Generated<string>;
    email_hash: string;
    code_hash: string;
    status: ColumnType<'sending' | 'sent' | 'used', 'sending', 'sent' | 'used'>;
    wrong_attempt_count: Generated<number>;
    created_at: Generated<Date>;
  };
  profiles: SyncedRow<Profile>;
  deleted_profiles: AccountRow;
  robots: SyncedRow<Robot> & { profile_id: string; is_deleted: boolean };
  sounds: AccountRow & {
    robot_id: string;
    duration_ms: number;
    filter: SoundFilter;
    bytes: Buffer;
  };
};

/** The connection pool, or a transaction on it. */
export type Database = Kysely<Tables>;
