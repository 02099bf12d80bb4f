import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCurrentTimestamp, getDifferenceMs } from '@/domain/timestamps';
import { useCloudState } from '@/state/hooks';

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;
const DATE_FORMAT = { day: 'numeric', month: 'short', year: 'numeric' } as const;

/** Returns the age of the last copy, or its date after a day. Hermes has no RelativeTimeFormat. */
export function useLastCopiedText(): string {
  const { t, i18n } = useTranslation('account', { keyPrefix: 'lastCopied' });
  const { lastSyncedAt } = useCloudState();
  const [now, setNow] = useState(getCurrentTimestamp);

  useEffect(() => {
    const intervalId = setInterval(() => setNow(getCurrentTimestamp()), MINUTE_MS);
    return () => clearInterval(intervalId);
  }, []);

  if (lastSyncedAt === null) {
    return t('never');
  }
  const minuteCount = Math.floor(getDifferenceMs(now, lastSyncedAt) / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
  if (minuteCount < 1) {
    return t('justNow');
  }
  if (hourCount < 1) {
    return minuteCount === 1 ? t('oneMinute') : t('minutes', { minuteCount });
  }
  if (hourCount < HOURS_PER_DAY) {
    return hourCount === 1 ? t('oneHour') : t('hours', { hourCount });
  }
  return new Intl.DateTimeFormat(i18n.language, DATE_FORMAT).format(new Date(lastSyncedAt));
}
