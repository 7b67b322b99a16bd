import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Text, Touchable } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import { useLayout } from '../../../hooks/useLayout';
import type { StudentResponse } from '../../../services/api/schema';
import { colors, radius, shadows, spacing } from '../../../styles/theme';
import { formatStudentNo } from '../../../utils/studentLabels';

export const TILE_HEIGHT = 136;
export const TILE_MARGIN = 6;
// On a narrower screen, the arrival time would cover the grade.
const MIN_SCREEN_WIDTH_FOR_TIME = 360;
const MAX_LARGE_NAME_WIDTH = 7.5;

/** Estimates the width of `text` in full-width characters. */
function estimateTextWidth(text: string): number {
  return [...text].reduce((width, character) => width + (character <= '~' ? 0.55 : 1), 0);
}

/** Every prop is a primitive or a stable function, so a tap re-renders only the tapped tile. */
interface StudentTileProps extends Pick<
  StudentResponse,
  'id' | 'name' | 'reading' | 'grade' | 'studentNo' | 'presenceSince'
> {
  onPress: (studentId: string) => void;
}

export const StudentTile = memo(function StudentTile({
  id,
  name,
  reading,
  grade,
  studentNo,
  presenceSince,
  onPress,
}: StudentTileProps): ReactElement {
  const { t } = useTranslation('kiosk');
  const { isTablet, width } = useLayout();
  const { formatTime } = useDates();
  const numberText = studentNo ? formatStudentNo(studentNo) : null;
  const isPresent = presenceSince !== null;
  const stateText = isPresent ? `${t('present')} ${formatTime(presenceSince)}` : t('absent');
  const secondaryColor = isPresent ? colors.textSecondary : colors.textMuted;
  const largeNameVariant = isTablet ? 'title' : 'heading';

  return (
    <Touchable
      aria-label={[name, numberText, stateText].filter(Boolean).join(', ')}
      onPress={() => onPress(id)}
      style={[styles.tile, !isTablet && styles.phoneTile, isPresent && styles.presentTile]}
    >
      <View>
        <Text color={secondaryColor} numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.reading}>
          {reading}
        </Text>
        <Text
          variant={estimateTextWidth(name) > MAX_LARGE_NAME_WIDTH ? 'subheading' : largeNameVariant}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {name}
        </Text>
        {numberText && (
          <Text variant="caption" bold color={colors.primary} numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {numberText}
          </Text>
        )}
      </View>
      <View style={styles.footer}>
        <Text color={secondaryColor} numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.grade}>
          {grade}
        </Text>
        <Badge
          label={isPresent && width < MIN_SCREEN_WIDTH_FOR_TIME ? t('present') : stateText}
          tone={isPresent ? 'success' : 'neutral'}
          icon={isPresent ? 'check' : undefined}
          solid={isPresent}
        />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    minHeight: TILE_HEIGHT,
    margin: TILE_MARGIN,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + 2,
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  phoneTile: { paddingHorizontal: spacing.md },
  presentTile: { borderColor: colors.success, backgroundColor: colors.successSurface },
  reading: { minHeight: 20 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  grade: { flex: 1 },
});
