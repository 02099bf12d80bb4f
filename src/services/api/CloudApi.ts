import type { ApiErrorCode } from '@/domain/apiErrors';
import type { Profile, Robot } from '@/domain/records';
import type { CloudSession } from '@/domain/signIn';
import type { CloudChanges, CloudSound } from '@/domain/syncProtocol';
import type { Timestamp } from '@/domain/timestamps';

/**
 * After `network` or `timeout` the server may still have applied the request. `serverError` also
 * stands for a response outside the protocol, such as a proxy's error page.
 */
export type CloudFailureReason = ApiErrorCode | 'network' | 'timeout';

export type CloudFailure = { status: 'failed'; reason: CloudFailureReason };

export type CloudResult<Value = void> = { status: 'ok'; value: Value } | CloudFailure;

type CloudPage = 'manual' | 'privacy';

/** The sync server. It holds no state, never retries and never rejects. */
export type CloudApi = {
  /** `languageTag` is a BCP 47 tag, which selects the language of the e-mail. */
  requestCode(email: string, languageTag: string): Promise<CloudResult>;
  /** Creates the account at its first sign-in. */
  createSession(email: string, code: string): Promise<CloudResult<CloudSession>>;
  deleteSession(token: string): Promise<CloudResult>;
  deleteAccount(token: string): Promise<CloudResult>;
  /** The value is the stored record, which differs from `profile` when that lost a conflict. */
  putProfile(token: string, profile: Profile): Promise<CloudResult<Profile>>;
  /** Permanent and idempotent. It also succeeds for a profile that was never uploaded. */
  deleteProfile(token: string, profileId: string): Promise<CloudResult>;
  /** The value is the stored record, which differs from `robot` when that lost a conflict. */
  putRobot(token: string, robot: Robot): Promise<CloudResult<Robot>>;
  uploadSound(token: string, sound: CloudSound, bytes: Uint8Array): Promise<CloudResult>;
  downloadSound(token: string, soundId: string): Promise<CloudResult<Uint8Array<ArrayBuffer>>>;
  deleteSounds(token: string): Promise<CloudResult>;
  /** `since` is the `serverTime` of an earlier result, or null for every record. */
  fetchChanges(token: string, since: Timestamp | null): Promise<CloudResult<CloudChanges>>;
  /** The address of a page, for the system browser. Makes no request. */
  getPageUrl(page: CloudPage): string;
};
