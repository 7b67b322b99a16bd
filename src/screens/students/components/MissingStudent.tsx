import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/ui';
import { useRosterStore } from '../../../store/rosterStore';
import { RosterPlaceholder } from './RosterPlaceholder';

/** Replaces the content of a screen whose student is not in the roster. */
export function MissingStudent(): ReactElement {
  const { t } = useTranslation(['students', 'common']);
  const navigation = useNavigation();
  const status = useRosterStore((state) => state.status);
  if (status !== 'ready') return <RosterPlaceholder status={status} />;
  return (
    <EmptyState
      icon="user-slash"
      title={t('missing.title')}
      message={t('missing.message')}
      action={{ label: t('common:back'), onPress: () => navigation.goBack() }}
    />
  );
}
