import type { Profile, Robot, Sound } from '@/domain/records';
import { encodeProfileRow } from '@/state/persistence/rowFormat';
import { getProfileKey } from '@/state/persistence/storageKeys';
import { createProfileData } from '@/state/profileData';

import { generateTestId } from '../fakes/createFakeIdGenerator';
import type { FakeStorage } from '../fakes/createFakeStorage';

type ProfileRecords = { profile: Profile; robots?: Robot[]; sounds?: Sound[] };

/** Stores a profile as an earlier launch would have. Call it before hydration. */
export function seedProfile(storage: FakeStorage, records: ProfileRecords): void {
  const data = { ...createProfileData(records.profile, generateTestId()), ...records };
  storage.rows.set(getProfileKey(records.profile.id), encodeProfileRow(data));
}
