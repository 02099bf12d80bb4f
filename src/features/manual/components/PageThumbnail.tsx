import { getPageIllustration, type ManualPage } from '@/domain/manual';
import { PartThumbnail } from '@/rendering/robot/RobotThumbnail';

import { IllustrationImage } from './IllustrationImage';

type Props = { page: ManualPage; size: number };

export function PageThumbnail({ page, size }: Props) {
  return page.type === 'part' ? (
    <PartThumbnail part={page.part} colorScheme={page.colorScheme} size={size} />
  ) : (
    <IllustrationImage illustration={getPageIllustration(page)} width={size} height={size} />
  );
}
