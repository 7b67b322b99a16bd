import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Field, Section, SegmentedControl, SwitchRow } from '../../../components/ui';
import { updatePreferences, usePreferencesStore } from '../../../store/preferencesStore';
import { spacing } from '../../../styles/theme';

const LANGUAGE_CHOICES = ['system', 'ja', 'en'] as const;

export function DeviceSection(): ReactElement {
  const { t } = useTranslation('settings');
  const preferences = usePreferencesStore();
  return (
    <Section title={t('sections.device')}>
      <Card divided>
        <SwitchRow
          label={t('oneTapCheckIn')}
          hint={t('oneTapCheckInHint')}
          value={preferences.oneTapCheckIn}
          onChange={(oneTapCheckIn) => updatePreferences({ oneTapCheckIn })}
        />
        <Field label={t('language')} style={styles.language}>
          <SegmentedControl
            accessibilityLabel={t('language')}
            options={LANGUAGE_CHOICES.map((value) => ({ value, label: t(`languages.${value}`) }))}
            value={preferences.language}
            onChange={(language) => updatePreferences({ language })}
          />
        </Field>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  language: { paddingTop: spacing.md, paddingBottom: spacing.lg },
});
