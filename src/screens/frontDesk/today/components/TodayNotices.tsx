import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Text } from '../../../../components/ui';
import { useDates } from '../../../../hooks/useDates';
import { useNow } from '../../../../hooks/useNow';
import type { Today } from '../../../../services/api/schema';
import { useRosterStore } from '../../../../store/rosterStore';
import { MINUTE_MS } from '../../../../utils/dates';

const MAX_KIOSK_SILENCE_MS = 5 * MINUTE_MS;

interface TodayNoticesProps {
  today: Today | undefined;
  hasFailed: boolean;
  onRetry: () => void;
}

/** What limits the board's accuracy: no connection, a closed day, no expected days, or a silent kiosk. */
export function TodayNotices({ today, hasFailed, onRetry }: TodayNoticesProps): ReactElement | null {
  const { t } = useTranslation('frontDesk');
  const { formatTime, formatDateTime, toDateKey } = useDates();
  const now = useNow();
  const navigation = useNavigation();
  const lacksExpectedDays = useRosterStore(
    ({ students }) => students.length > 0 && students.every(({ expectedDays }) => expectedDays.length === 0),
  );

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
      {lacksExpectedDays && (
        <Banner
          tone="primary"
          icon="calendar-check"
          message={t('noExpectedDays')}
          action={{ label: t('setExpectedDays'), onPress: () => navigation.navigate('ExpectedDays') }}
        />
      )}
      {renderKioskContact(today.kioskLastContactAt)}
    </>
  );
}
