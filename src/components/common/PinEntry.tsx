import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorAnnouncement } from '../../hooks/useErrorAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { useNow } from '../../hooks/useNow';
import { MAX_PIN_ATTEMPTS, useLockStore, verifyPin } from '../../store/lockStore';
import { colors, fonts, radius, spacing } from '../../styles/theme';
import { PIN_LENGTH } from '../../utils/credentialSchemas';
import { SECOND_MS } from '../../utils/dates';
import { Avatar, Icon, Text, Touchable } from '../ui';

const DIGITS = [...'1234567890'];
const KEY_COLUMN_COUNT = 3;
const SHORT_SCREEN_HEIGHT = 740;

interface PinEntryProps {
  onVerified: () => void;
  onInput: () => void;
}

export function PinEntry({ onVerified, onInput }: PinEntryProps): ReactElement {
  const { t } = useTranslation('kiosk');
  const [pin, setPin] = useState('');
  const [isWrong, setIsWrong] = useState(false);
  const { failedAttemptCount, lockedOutUntil } = useLockStore();
  const lockoutSeconds = Math.floor((lockedOutUntil - useNow(SECOND_MS)) / SECOND_MS);
  const isLockedOut = lockoutSeconds >= 0;
  const isShortScreen = useLayout().height < SHORT_SCREEN_HEIGHT;
  const keySize = isShortScreen ? 56 : 72;
  // The extra point keeps pixel rounding from wrapping the third key.
  const keypadWidth = KEY_COLUMN_COUNT * (keySize + spacing.xl) - spacing.xl + 1;
  const keyStyle = [styles.key, { width: keySize, height: keySize }];

  async function appendDigit(digit: string): Promise<void> {
    if (pin.length === PIN_LENGTH) return;
    const nextPin = pin + digit;
    onInput();
    setPin(nextPin);
    setIsWrong(false);
    if (nextPin.length < PIN_LENGTH) return;

    if (await verifyPin(nextPin)) return onVerified();
    setPin('');
    setIsWrong(true);
  }

  const wrongMessage = isWrong
    ? t('pin.wrong', { count: Math.max(MAX_PIN_ATTEMPTS - failedAttemptCount, 1) })
    : '';
  useErrorAnnouncement(wrongMessage);
  const message = isLockedOut ? t('pin.lockedOut', { count: Math.max(lockoutSeconds, 1) }) : wrongMessage;

  return (
    <View style={styles.container}>
      {!isShortScreen && <Avatar icon="lock" size={56} />}
      <Text role="heading" variant="heading" centered style={styles.title}>
        {t('pin.title')}
      </Text>
      <View
        accessible
        aria-label={t('pin.progress', { entered: pin.length, total: PIN_LENGTH })}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.dot, index < pin.length && styles.filledDot, message !== '' && styles.wrongDot]}
          />
        ))}
      </View>
      {/* The lockout counts down every second, so it is not a live region. */}
      <Text
        role="alert"
        aria-live={isLockedOut ? 'off' : 'polite'}
        color={colors.dangerText}
        centered
        style={styles.message}
      >
        {message}
      </Text>
      <View style={[styles.keypad, { width: keypadWidth }]}>
        {DIGITS.map((digit) => (
          <Touchable
            key={digit}
            disabled={isLockedOut}
            onPress={() => appendDigit(digit)}
            style={[keyStyle, styles.digitKey]}
          >
            <Text maxFontSizeMultiplier={1.3} style={styles.digit}>
              {digit}
            </Text>
          </Touchable>
        ))}
        <Touchable
          aria-label={t('pin.deleteDigit')}
          disabled={isLockedOut}
          onPress={() => setPin(pin.slice(0, -1))}
          style={keyStyle}
        >
          <Icon name="backspace" size={22} color={colors.text} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, marginBottom: -spacing.sm },
  title: { paddingHorizontal: spacing.lg },
  dots: { flexDirection: 'row', gap: spacing.lg },
  dot: { width: 16, height: 16, borderRadius: radius.pill, borderWidth: 2, borderColor: colors.textMuted },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
  wrongDot: { borderColor: colors.dangerText },
  message: { minHeight: 20 },
  keypad: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xl,
    rowGap: spacing.md,
  },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  digitKey: { backgroundColor: colors.surfaceMuted },
  digit: { fontFamily: fonts.regular, fontSize: 28, lineHeight: 36 },
});
