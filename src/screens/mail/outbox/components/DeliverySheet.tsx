import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STATUS_TONES } from '../../../../components/common/mailAppearance';
import { Banner, Field, Sheet, Text } from '../../../../components/ui';
import { useDates } from '../../../../hooks/useDates';
import type { DeliveryResponse } from '../../../../services/api/schema';
import { MailCard } from '../../components/MailCard';

interface DeliverySheetProps {
  delivery: DeliveryResponse;
  onClose: () => void;
}

export function DeliverySheet({ delivery, onClose }: DeliverySheetProps): ReactElement {
  const { t } = useTranslation('outbox');
  const { formatDateTime } = useDates();
  const { status, cause, sentAt } = delivery;

  function describeStatus(): string {
    if (status === 'sent' && sentAt)
      return t(delivery.sentLate ? 'sentLate' : 'sentAt', { time: formatDateTime(sentAt) });
    return cause && status !== 'queued' ? t(`causes.${cause}`) : t(`statuses.${status}`);
  }

  return (
    <Sheet title={t('deliveryTitle')} onClose={onClose}>
      <Banner tone={STATUS_TONES[status]} message={describeStatus()} />
      <MailCard subject={delivery.subject} body={delivery.body} to={delivery.email} />
      {delivery.error && (
        <Field label={t('serverResponse')}>
          <Text variant="caption" muted selectable>
            {delivery.error}
          </Text>
        </Field>
      )}
    </Sheet>
  );
}
