import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../styles/theme';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { SettingRow } from './SettingRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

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

/** The buttons move to the adjacent multiple of `step`. Pressing the value lets the user type one. */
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
  const [typedText, setTypedText] = useState<string | null>(null);
  // The input keeps the text as typed, because replacing it interrupts the Japanese keyboard's composition.
  const normalizedText = typedText?.normalize('NFKC') ?? '';
  const typedValue = /^-?\d+$/.test(normalizedText) ? Number(normalizedText) : null;
  const rangeError =
    typedText && (typedValue === null || typedValue < min || typedValue > max)
      ? t('validation.range', { min, max })
      : undefined;

  function stepTo(multiple: number): void {
    setTypedText(null);
    onChange(Math.min(max, Math.max(min, multiple * step)));
  }

  function commitTypedValue(): void {
    if (rangeError) return;
    setTypedText(null);
    if (typedValue !== null && typedValue !== value) onChange(typedValue);
  }

  // On a device, pressing the back button does not blur the input.
  const commitOnUnmount = useEffectEvent(commitTypedValue);
  useEffect(() => () => commitOnUnmount(), []);

  return (
    <SettingRow hasWideControl label={label} hint={hint} error={rangeError ?? error}>
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          iconSize={13}
          color={colors.primary}
          label={t('decrease', { label })}
          disabled={value <= min}
          onPress={() => stepTo(Math.ceil(value / step) - 1)}
        />
        {typedText === null ? (
          <Touchable
            aria-label={`${label}: ${formatValue(value)}`}
            onPress={() => setTypedText(String(value))}
            style={styles.value}
          >
            <Text variant="label" centered aria-live="polite">
              {formatValue(value)}
            </Text>
          </Touchable>
        ) : (
          <Input
            aria-label={label}
            autoFocus
            selectTextOnFocus
            inputMode={min < 0 ? 'text' : 'numeric'}
            enterKeyHint="done"
            isInvalid={Boolean(rangeError)}
            value={typedText}
            onChangeText={setTypedText}
            onBlur={commitTypedValue}
            style={styles.inputFrame}
            inputStyle={styles.input}
          />
        )}
        <IconButton
          icon="plus"
          iconSize={13}
          color={colors.primary}
          label={t('increase', { label })}
          disabled={value >= max}
          onPress={() => stepTo(Math.floor(value / step) + 1)}
        />
      </View>
    </SettingRow>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 60, minHeight: sizes.touchTarget, justifyContent: 'center' },
  inputFrame: { width: 64, marginHorizontal: spacing.xs },
  input: { paddingHorizontal: 0, textAlign: 'center' },
});
