import { PageIntroduction } from '@/components/PageIntroduction';
import { IconBadge, useWindowLayout, type IconComponent } from '@/design-system';

const BADGE_DIAMETER = 64;
/** In a lower window the badge would push the field below the keyboard. */
const MIN_WINDOW_HEIGHT_FOR_BADGE = 760;

type Props = { icon: IconComponent; headline: string; summary: string };

export function FormIntroduction({ icon, headline, summary }: Props) {
  const hasBadge = useWindowLayout().height >= MIN_WINDOW_HEIGHT_FOR_BADGE;

  return (
    <PageIntroduction
      illustration={hasBadge && <IconBadge icon={icon} tone="primary" diameter={BADGE_DIAMETER} />}
      headline={headline}
      summary={summary}
    />
  );
}
