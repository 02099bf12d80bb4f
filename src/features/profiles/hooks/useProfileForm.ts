import { useRef, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

import { suggestAvatarColor } from '@/domain/avatars';
import type { Profile } from '@/domain/records';
import { validateNickname } from '@/domain/typedText';
import type { ProfileFields } from '@/state/actions/profileActions';
import { useStores } from '@/state/StoresProvider';

function createDefaultFields(otherProfiles: readonly Profile[]): ProfileFields {
  const usedColors = otherProfiles.map(({ avatarColor }) => avatarColor);
  return { nickname: '', avatarColor: suggestAvatarColor(usedColors), readingMode: 'text' };
}

/** Edits `profile`, or creates a profile when it is undefined. `fields.nickname` is the raw input. */
export function useProfileForm(
  profile: Profile | undefined,
  otherProfiles: readonly Profile[],
  onSaved: () => void,
) {
  const { profiles } = useStores();
  const [defaultFields] = useState(() => createDefaultFields(otherProfiles));
  // Only the edited fields, so that Save keeps what another device has changed meanwhile.
  const [edits, setEdits] = useState<Partial<ProfileFields>>({});
  const [refusedSaveCount, setRefusedSaveCount] = useState(0);
  // A ref, because both presses of a double tap can arrive before the next render.
  const hasSavedRef = useRef(false);

  const baseFields: ProfileFields = profile ?? defaultFields;
  const fields = { ...baseFields, ...edits };
  const validation = validateNickname(fields.nickname);
  const isErrorDeferred = validation.status === 'empty' && refusedSaveCount === 0;
  const hasTypedText = fields.nickname !== baseFields.nickname;
  const hasChanges = !shallow(fields, baseFields);

  const saveProfile = () => {
    if (validation.status !== 'valid') {
      setRefusedSaveCount(refusedSaveCount + 1);
      return;
    }
    if (hasSavedRef.current) {
      return;
    }
    hasSavedRef.current = true;
    const validFields = { ...fields, nickname: validation.value };
    if (!profile) {
      profiles.createProfile(validFields);
    } else if (hasChanges) {
      profiles.editProfile(profile.id, validFields);
    }
    onSaved();
  };

  return {
    fields,
    nicknameError: validation.status === 'valid' || isErrorDeferred ? undefined : validation,
    refusedSaveCount,
    hasTypedText,
    hasChanges,
    updateFields: (changes: Partial<ProfileFields>) =>
      setEdits((currentEdits) => ({ ...currentEdits, ...changes })),
    saveProfile,
  };
}
