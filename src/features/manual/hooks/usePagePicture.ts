import { useMemo } from 'react';

import { getPageIllustration, type ManualPage } from '@/domain/manual';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';

import { recordIllustrationPicture, recordPartPicture, type PictureArt } from '../scene/pictureArt';

export function usePagePicture(page: ManualPage): PictureArt {
  return useMemo(
    () =>
      page.type === 'part'
        ? recordPartPicture(SKIA_GRAPHICS, page.part, page.colorScheme)
        : recordIllustrationPicture(SKIA_GRAPHICS, getPageIllustration(page)),
    [page],
  );
}
