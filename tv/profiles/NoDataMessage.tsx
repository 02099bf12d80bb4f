import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACING } from '@/design-system';
import { useStores } from '@/state/StoresProvider';

import { InlineError } from '../components/InlineError';
import { StatusMessage } from '../components/StatusMessage';
import { TabletIllustration } from '../components/TabletIllustration';
import { TvButton } from '../components/TvButton';
import { FocusGroup } from '../focus/FocusGroup';
import { createScaledStyles, useTvScale } from '../layout/tvScale';

const ILLUSTRATION_HEIGHT = 196;

type Props = { failureMessage: string | undefined; isPreferred: boolean; onFocus: () => void };

export function NoDataMessage({ failureMessage, ...focusProps }: Props) {
  const { t } = useTranslation(['tv', 'common']);
  const styles = useStyles();
  const scale = useTvScale();
  const { sync } = useStores();
  const [isRetrying, setIsRetrying] = useState(false);

  async function retrySync() {
    setIsRetrying(true);
    sync.requestRun();
    await sync.waitUntilIdle();
    setIsRetrying(false);
  }

  return (
    <StatusMessage
      illustration={<TabletIllustration height={ILLUSTRATION_HEIGHT * scale} />}
      title={t(failureMessage === undefined ? 'noData.emptyTitle' : 'noData.failedTitle')}
      message={t('noData.instruction')}
    >
      {failureMessage !== undefined && <InlineError message={failureMessage} />}
      <FocusGroup isRow style={styles.actions}>
        <TvButton
          icon={RefreshCw}
          label={t('common:retry')}
          isPending={isRetrying}
          onPress={() => void retrySync()}
          {...focusProps}
        />
      </FocusGroup>
    </StatusMessage>
  );
}

const useStyles = createScaledStyles({
  actions: { alignSelf: 'stretch', alignItems: 'center', paddingTop: SPACING.xs },
});
