import { FailureIllustration } from '@/app/FailureIllustration';
import type { FailureScreenProps } from '@/app/FailureScreen';

import { useTvScale } from '../layout/tvScale';
import { TvScreenLayout } from '../layout/TvScreenLayout';
import { StatusMessage } from './StatusMessage';
import { TvButton } from './TvButton';

const ILLUSTRATION_SIZE = 230;

export function TvFailureScreen({ title, message, action }: FailureScreenProps) {
  const illustration = <FailureIllustration size={ILLUSTRATION_SIZE * useTvScale()} />;

  return (
    <TvScreenLayout>
      <StatusMessage illustration={illustration} title={title} message={message}>
        <TvButton isPreferred {...action} />
      </StatusMessage>
    </TvScreenLayout>
  );
}
