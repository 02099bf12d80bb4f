import { PageIntroduction } from '@/components/PageIntroduction';
import { IconBadge, type IconComponent } from '@/design-system';

import { useHasRoomForIllustration } from '../hooks/useHasRoomForIllustration';

const BADGE_DIAMETER = 64;

type Props = { icon: IconComponent; headline: string; summary: string };

export function FormIntroduction({ icon, headline, summary }: Props) {
  const hasBadge = useHasRoomForIllustration();

  return (
    <PageIntroduction
      illustration={hasBadge && <IconBadge icon={icon} tone="primary" diameter={BADGE_DIAMETER} />}
      headline={headline}
      summary={summary}
    />
  );
}
