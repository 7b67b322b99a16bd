import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../../components/ui';
import { spacing } from '../../../styles/theme';

interface SuggestionChipsProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  suggestions: string[];
}

/** One-tap values for the form's text field `name`, which is directly above. */
export function SuggestionChips<Values extends FieldValues>({
  control,
  name,
  suggestions,
}: SuggestionChipsProps<Values>): ReactElement | null {
  const { field } = useController({ control, name });
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          label={suggestion}
          selected={suggestion === field.value}
          onPress={() => field.onChange(suggestion)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginTop: -spacing.sm },
  chips: { gap: spacing.sm },
});
