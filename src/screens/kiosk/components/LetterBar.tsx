import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, type ScrollViewInstance, StyleSheet } from 'react-native';

import { Text } from '../../../components/ui';
import { useLayout } from '../../../hooks/useLayout';
import { colors, radius, sizes, spacing } from '../../../styles/theme';
import { type Initial, INITIALS } from '../../../utils/kana';

interface LetterBarProps {
  /** Null selects all students. */
  selected: Initial | null;
  available: { has: (initial: Initial) => boolean };
  onSelect: (initial: Initial | null) => void;
}

export function LetterBar({ selected, available, onSelect }: LetterBarProps): ReactElement {
  const { t } = useTranslation('kiosk');
  const { isTablet, gutter } = useLayout();
  const scrollView = useRef<ScrollViewInstance>(null);
  const initials = INITIALS.filter((initial) => initial !== 'other' || available.has(initial));

  useEffect(() => {
    if (selected === null) scrollView.current?.scrollTo({ x: 0, animated: false });
  }, [selected]);

  function renderKey(initial: Initial | null): ReactElement {
    const isSelected = initial === selected;
    const isDisabled = initial !== null && !available.has(initial);
    const isWord = initial === null || initial === 'other';
    const restingColor = isDisabled ? colors.textDisabled : colors.text;
    return (
      <Pressable
        key={initial ?? 'all'}
        role="tab"
        aria-selected={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(initial)}
        style={({ pressed }) => [
          styles.key,
          isTablet && styles.tabletKey,
          isDisabled && styles.disabledKey,
          pressed && styles.pressedKey,
          isSelected && styles.selectedKey,
        ]}
      >
        <Text
          variant={isWord ? 'label' : 'heading'}
          color={isSelected ? colors.onPrimary : restingColor}
          maxFontSizeMultiplier={1.3}
          style={isTablet && (isWord ? styles.tabletWord : styles.tabletLetter)}
        >
          {isWord ? t(`initials.${initial ?? 'all'}`) : initial}
        </Text>
      </Pressable>
    );
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="tablist"
      aria-label={t('initials.label')}
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={[styles.keys, { paddingHorizontal: gutter }]}
    >
      {[null, ...initials].map(renderKey)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  keys: { flexGrow: 1, gap: spacing.sm, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  key: {
    flexGrow: 1,
    minWidth: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabletKey: { height: 56 },
  disabledKey: { backgroundColor: colors.background },
  pressedKey: { backgroundColor: colors.primaryTint },
  selectedKey: { borderColor: colors.primary, backgroundColor: colors.primary },
  tabletWord: { fontSize: 16 },
  tabletLetter: { fontSize: 22 },
});
