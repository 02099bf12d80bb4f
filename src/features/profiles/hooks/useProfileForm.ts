import { useRef, useState } from 'react';

import { suggestAvatarColor } from '@/domain/avatars';
import type { Profile } from '@/domain/records';
import { validateNickname } from '@/domain/typedText';
import type { ProfileFields } from '@/state/actions/profileActions';
import { useStores } from '@/state/StoresProvider';

function createInitialFields(
  profile: Profile | undefined,
  otherProfiles: readonly Profile[],
): ProfileFields {
  const usedColors = otherProfiles.map(({ avatarColor }) => avatarColor);
  return {
    nickname: profile?.nickname ?? '',
    avatarColor: profile?.avatarColor ?? suggestAvatarColor(usedColors),
    readingMode: profile?.readingMode ?? 'text',
  };
}

/** Edits `profile`, or creates a profile when it is undefined. `fields.nickname` is the raw input. */
export function useProfileForm(
  profile: Profile | undefined,
  otherProfiles: readonly Profile[],
  onSaved: () => void,
) {
  const { profiles } = useStores();
  const [initialFields] = useState(() => createInitialFields(profile, otherProfiles));
  const [fields, setFields] = useState(initialFields);
  const [refusedSaveCount, setRefusedSaveCount] = useState(0);
  // A ref, because both presses of a double tap can arrive before the next render.
  const hasSavedRef = useRef(false);

  const validation = validateNickname(fields.nickname);
  const isErrorDeferred = validation.status === 'empty' && refusedSaveCount === 0;
  const hasTypedText = fields.nickname !== initialFields.nickname;
  const hasChanges =
    hasTypedText ||
    fields.avatarColor !== initialFields.avatarColor ||
    fields.readingMode !== initialFields.readingMode;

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
      setFields((currentFields) => ({ ...currentFields, ...changes })),
    saveProfile,
  };
}
