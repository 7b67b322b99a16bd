import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Text } from '../../../../components/ui';
import { useDates } from '../../../../hooks/useDates';
import { useNow } from '../../../../hooks/useNow';
import type { Today } from '../../../../services/api/schema';
import { MINUTE_MS } from '../../../../utils/dates';

const MAX_KIOSK_SILENCE_MS = 5 * MINUTE_MS;

interface TodayNoticesProps {
  today: Today | undefined;
  hasFailed: boolean;
  onRetry: () => void;
}

/** What limits the board's accuracy: no connection, a closed day, or a kiosk that may hold unsent taps. */
export function TodayNotices({ today, hasFailed, onRetry }: TodayNoticesProps): ReactElement | null {
  const { t } = useTranslation('frontDesk');
  const { formatTime, formatDateTime, toDateKey } = useDates();
  const now = useNow();

  function renderKioskContact(contactAt: string | null): ReactElement {
    if (!contactAt) return <Banner tone="neutral" icon="tablet-alt" message={t('kioskNever')} />;
    const time =
      toDateKey(contactAt) === toDateKey(now) ? formatTime(contactAt) : formatDateTime(contactAt, 'monthDay');
    if (now - Date.parse(contactAt) > MAX_KIOSK_SILENCE_MS)
      return <Banner icon="tablet-alt" message={t('kioskSilent', { time })} />;
    return (
      <Text variant="caption" muted>
        {t('kioskContact', { time })}
      </Text>
    );
  }

  if (hasFailed) {
    return (
      <Banner
        tone="neutral"
        message={t('offline')}
        action={{ label: t('retry', { ns: 'common' }), onPress: onRetry }}
      />
    );
  }
  if (!today) return null;
  return (
    <>
      {today.isClosed && <Banner tone="primary" icon="calendar-times" message={t('closed')} />}
      {renderKioskContact(today.kioskLastContactAt)}
    </>
  );
}
