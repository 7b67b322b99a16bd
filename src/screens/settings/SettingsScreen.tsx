import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TWO_COLUMN_MAX_WIDTH, TwoColumns } from '../../components/common/TwoColumns';
import { Screen } from '../../components/ui';
import { AccountSection } from './components/AccountSection';
import { DeviceSection } from './components/DeviceSection';
import { SchoolSections } from './components/SchoolSections';

/** Every control saves when it changes. */
export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');

  return (
    <Screen title={t('title')} scroll maxWidth={TWO_COLUMN_MAX_WIDTH}>
      <TwoColumns
        first={<SchoolSections />}
        second={
          <>
            <DeviceSection />
            <AccountSection />
          </>
        }
      />
    </Screen>
  );
}
