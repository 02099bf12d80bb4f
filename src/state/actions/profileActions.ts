import { profileSchema, type Profile } from '@/domain/records';
import { getCurrentTimestamp, getNextUpdatedAt } from '@/domain/timestamps';

import { createProfileData } from '../profileData';
import type { ActionContext } from './actionContext';

/** `nickname` is the `value` that `validateNickname` returned. */
export type ProfileFields = Pick<Profile, 'nickname' | 'avatarColor' | 'readingMode'>;

export function createProfileActions(context: ActionContext) {
  const { idGenerator } = context;

  return {
    createProfile(fields: ProfileFields): Profile {
      const now = getCurrentTimestamp();
      const id = idGenerator.generateId();
      const profile = profileSchema.parse({ ...fields, id, createdAt: now, updatedAt: now });
      const data = createProfileData(profile, idGenerator.generateId());
      context.setRecords({ profiles: [...context.getRecords().profiles, data] });
      return profile;
    },

    editProfile(profileId: string, fields: Partial<ProfileFields>): void {
      const data = context.getProfileData(profileId);
      const updatedAt = getNextUpdatedAt(data.profile.updatedAt, getCurrentTimestamp());
      const profile = profileSchema.parse({ ...data.profile, ...fields, updatedAt });
      context.setProfileData({ ...data, profile });
    },

    /** Also removes the profile's robots, drafts, sounds, stickers, backups and files. */
    deleteProfile(profileId: string): void {
      const { accountId, deletedProfileIds } = context.getCloudState();
      if (accountId !== null) {
        context.updateCloudState({ deletedProfileIds: [...deletedProfileIds, profileId] });
      }
      context.removeProfile(profileId);
    },
  };
}
