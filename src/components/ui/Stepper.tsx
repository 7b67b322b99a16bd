import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/theme';
import { IconButton } from './IconButton';
import { SettingRow } from './SettingRow';
import { Text } from './Text';

interface StepperProps {
  label: string;
  hint?: string;
  error?: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
}

export function Stepper({
  label,
  hint,
  error,
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = String,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingRow label={label} hint={hint} error={error}>
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          iconSize={13}
          color={colors.primary}
          label={t('decrease', { label })}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text variant="label" centered aria-live="polite" style={styles.value}>
          {formatValue(value)}
        </Text>
        <IconButton
          icon="plus"
          iconSize={13}
          color={colors.primary}
          label={t('increase', { label })}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </SettingRow>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 54 },
});
