import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormTextField, Icon, Text, Touchable } from '../../../../components/ui';
import { fetchScheduleCategories } from '../../../../services/api/schedule';
import { colors, radius, sizes, spacing } from '../../../../styles/theme';
import { CATEGORY_PRESETS, getCategoryColors } from '../../../../utils/categoryColors';
import type { ItemFormValues } from '../itemForm';

/** Free text, with the presets and the school's own categories as one-tap choices. */
export function CategoryField({ control }: { control: Control<ItemFormValues> }): ReactElement {
  const { t } = useTranslation('schedule');
  const { field } = useController({ control, name: 'category' });
  const { data: usedCategories = [] } = useQuery({
    queryKey: ['schedule', 'categories'],
    queryFn: fetchScheduleCategories,
  });
  const categories = new Set([
    ...CATEGORY_PRESETS.map((preset) => t(`categories.${preset}`)),
    ...usedCategories,
  ]);
  return (
    <View style={styles.field}>
      <FormTextField
        control={control}
        name="category"
        label={t('editor.category')}
        placeholder={t('editor.categoryPlaceholder')}
      />
      <View style={styles.choices}>
        {[...categories].map((category) => {
          const isSelected = category === field.value.trim();
          const palette = getCategoryColors(category);
          return (
            <Touchable
              key={category}
              role="checkbox"
              aria-label={category}
              aria-checked={isSelected}
              onPress={() => field.onChange(isSelected ? '' : category)}
              style={styles.target}
            >
              <View style={[styles.chip, { backgroundColor: isSelected ? palette.text : palette.tint }]}>
                <Icon
                  name={isSelected ? 'check' : 'circle'}
                  size={10}
                  color={isSelected ? colors.onPrimary : palette.accent}
                />
                <Text
                  variant="label"
                  color={isSelected ? colors.onPrimary : palette.text}
                  numberOfLines={1}
                  style={styles.label}
                >
                  {category}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
