import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/design-system';

import { useReadAloud } from '../hooks/useReadAloud';

/** Filled, because an outline looks like an empty checkbox. */
function FilledSquare({ size, color }: { size: number; color: string }) {
  return <Square size={size} color={color} fill={color} />;
}

type Props = { text: string };

/** Key it by the page's id, so that turning the page stops the reading. */
export function ReadAloudButton({ text }: Props) {
  const { t } = useTranslation('manual');
  const { isReading, toggleReading } = useReadAloud(text);

  return (
    <IconButton
      icon={isReading ? FilledSquare : Volume2}
      tone={isReading ? 'selected' : 'surface'}
      accessibilityLabel={t(isReading ? 'stopReading' : 'readAloud')}
      isHighlighted={isReading}
      isSilent
      onPress={toggleReading}
    />
  );
}
