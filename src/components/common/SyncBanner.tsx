import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { useMailBadgeCount } from '../../hooks/useMailStatus';
import { useAlertStore } from '../../store/alertStore';
import { useConnectionStore } from '../../store/connectionStore';
import { selectFailedCount, selectWaitingCount, useQueueStore } from '../../store/queueStore';
import { Banner } from '../ui';
import { AlertBanner } from './AlertBanner';

interface SyncBannerProps {
  /** For screens that students and visitors see: counts only, with no names and no links. */
  locked?: boolean;
}

/** The strips under a header: offline, a wrong device clock, and whatever needs staff. */
export function SyncBanner({ locked = false }: SyncBannerProps): ReactElement {
  const { t } = useTranslation('sync');
  const isOffline = useConnectionStore((state) => state.isOffline);
  const isClockSkewed = useConnectionStore((state) => state.isClockSkewed);
  const waitingCount = useQueueStore(selectWaitingCount);
  const navigation = useContext(NavigationContext);
  const routeName = useContext(NavigationRouteContext)?.name;
  const reviewAction =
    locked || routeName === 'UnsentEntries'
      ? undefined
      : { label: t('review'), onPress: () => navigation?.navigate('UnsentEntries') };

  return (
    <>
      {isOffline && (
        <Banner
          fullWidth
          icon="cloud-upload-alt"
          message={t('offline', { count: waitingCount })}
          action={waitingCount > 0 ? reviewAction : undefined}
        />
      )}
      {isClockSkewed && <Banner fullWidth icon="clock" message={t('clockSkew')} />}
      {locked ? <AttentionCountBanner /> : <StaffBanners reviewAction={reviewAction} />}
    </>
  );
}

function AttentionCountBanner(): ReactElement | null {
  const { t } = useTranslation('sync');
  const count = useQueueStore(selectFailedCount) + useMailBadgeCount();
  if (count === 0) return null;
  // Children and visitors see this notice, so it must not look like a fault.
  return <Banner fullWidth tone="primary" icon="bell" message={t('askStaff', { count })} />;
}

function StaffBanners({
  reviewAction,
}: {
  reviewAction?: { label: string; onPress: () => void };
}): ReactElement {
  const { t } = useTranslation('sync');
  const failedCount = useQueueStore(selectFailedCount);
  const alert = useAlertStore((state) => state.alerts.at(-1));
  return (
    <>
      {failedCount > 0 && reviewAction && (
        <Banner
          fullWidth
          tone="danger"
          message={t('needsStaff', { count: failedCount })}
          action={reviewAction}
        />
      )}
      {alert && <AlertBanner alert={alert} />}
    </>
  );
}
