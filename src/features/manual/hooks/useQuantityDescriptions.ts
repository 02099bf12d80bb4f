import { useTranslation } from 'react-i18next';

import { computeLiftKg } from '@/domain/manual';
import type { PartDef } from '@/domain/partDef';

/** Returns a lookup of the sentences that replace a part's pictograms for a listener. */
export function useQuantityDescriptions(): (part: PartDef) => { weight: string; lift: string } {
  const { t } = useTranslation('manual');
  const formatMass = (massKg: number) => t(massKg === 1 ? 'oneKilogram' : 'kilograms', { massKg });

  return (part) => ({
    weight: t('spokenWeight', { mass: formatMass(part.mass) }),
    lift:
      part.thrust > 0
        ? t('spokenLift', { mass: formatMass(computeLiftKg(part)) })
        : t('spokenNoLift'),
  });
}
