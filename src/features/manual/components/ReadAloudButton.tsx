import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/design-system';
import type { ManualPage } from '@/domain/manual';

import { usePageNarration } from '../hooks/usePageNarration';
import { useReadAloud } from '../hooks/useReadAloud';

type Props = { page: ManualPage };

/** Key it by the page's id, so that turning the page stops the reading. */
export function ReadAloudButton({ page }: Props) {
  const { t } = useTranslation('manual');
  const { isReading, toggleReading } = useReadAloud(usePageNarration(page));

  return (
    <IconButton
      icon={isReading ? Square : Volume2}
      tone={isReading ? 'selected' : 'surface'}
      accessibilityLabel={t(isReading ? 'stopReading' : 'readAloud')}
      isHighlighted={isReading}
      isSilent
      onPress={toggleReading}
    />
  );
}
