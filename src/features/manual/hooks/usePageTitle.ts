import { useTranslation } from 'react-i18next';

import type { ManualPage } from '@/domain/manual';
import { usePartText } from '@/hooks/usePartText';

/** Returns a lookup of a page's title in the current language. */
export function usePageTitle(): (page: ManualPage) => string {
  const { t } = useTranslation('manualContent');
  const getPartText = usePartText();

  return (page) => {
    switch (page.type) {
      case 'part':
        return getPartText(page.id).name;
      case 'gizmo':
        return t(`gizmos.${page.category}.title`);
      case 'toolset':
        return t(`toolsets.${page.toolsetId}.title`);
      case 'principle':
        return t(`ethics.${page.principleId}.title`);
    }
  };
}
