import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/ui';
import type { StaffScreenProps } from '../../../navigation/types';
import { MessageDetail } from './components/MessageDetail';

export function MessageDetailScreen({ route }: StaffScreenProps<'MessageDetail'>): ReactElement {
  const { t } = useTranslation('outbox');
  return (
    <Screen title={t('detailTitle')}>
      <MessageDetail messageId={route.params.messageId} />
    </Screen>
  );
}
