import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { findPart } from '@/domain/partCatalog';
import { subtractPlacements } from '@/domain/placementEdits';
import type { PartPlacement } from '@/domain/slots';
import { usePartText } from '@/hooks/usePartText';

/** Tells a screen reader which parts each edit adds or, if it adds none, removes. */
export function useEditAnnouncements(parts: readonly PartPlacement[]): void {
  const { t } = useTranslation('builder');
  const getPartText = usePartText();
  const previousPartsRef = useRef(parts);

  useEffect(() => {
    const formatNames = (placements: readonly PartPlacement[]) =>
      placements
        .filter(({ partId }) => findPart(partId))
        .map(({ partId }) => getPartText(partId).name)
        .join(', ');
    const addedNames = formatNames(subtractPlacements(parts, previousPartsRef.current));
    const removedNames = formatNames(subtractPlacements(previousPartsRef.current, parts));
    previousPartsRef.current = parts;

    if (addedNames) {
      AccessibilityInfo.announceForAccessibility(t('announcements.added', { names: addedNames }));
    } else if (removedNames) {
      AccessibilityInfo.announceForAccessibility(
        t('announcements.removed', { names: removedNames }),
      );
    }
  }, [getPartText, parts, t]);
}
