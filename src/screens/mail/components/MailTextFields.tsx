import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, FormTextField, type TextField } from '../../../components/ui';
import { spacing } from '../../../styles/theme';
import { insertAtSelection, PLACEHOLDERS, type MailText, type Selection } from '../mailText';

type FieldName = keyof MailText;
type SelectionProps = Pick<ComponentProps<typeof TextField>, 'selection' | 'onFocus' | 'onSelectionChange'>;

/** The subject and body of the enclosing form, with buttons that insert a placeholder at the cursor. */
export function MailTextFields({ subjectAccessory }: { subjectAccessory?: ReactNode }): ReactElement {
  const { t } = useTranslation('mail');
  const { control, getValues, setFocus, setValue, formState } = useFormContext<MailText>();
  const values = useWatch({ control });
  const [activeField, setActiveField] = useState<FieldName>('body');
  const [selections, setSelections] = useState<Partial<Record<FieldName, Selection>>>({});
  const [textAfterInsertion, setTextAfterInsertion] = useState<string | null>(null);

  function insertPlaceholder(placeholder: string): void {
    const { text, cursor } = insertAtSelection(
      getValues(activeField),
      selections[activeField],
      `{${placeholder}}`,
    );
    setValue(activeField, text, { shouldDirty: true, shouldValidate: formState.isSubmitted });
    setSelections({ ...selections, [activeField]: { start: cursor, end: cursor } });
    setTextAfterInsertion(text);
    setFocus(activeField);
  }

  function getSelectionProps(name: FieldName): SelectionProps {
    return {
      // The selection is controlled only right after an insertion, because controlling it interrupts kana input.
      selection: values[name] === textAfterInsertion ? selections[name] : undefined,
      onFocus: () => setActiveField(name),
      onSelectionChange: ({ nativeEvent: { selection } }) => {
        setSelections((previous) => ({ ...previous, [name]: selection }));
        setTextAfterInsertion(null);
      },
    };
  }

  return (
    <>
      <FormTextField
        control={control}
        name="subject"
        label={t('subject')}
        labelAccessory={subjectAccessory}
        {...getSelectionProps('subject')}
      />
      <View style={styles.body}>
        <FormTextField
          control={control}
          name="body"
          label={t('body')}
          multiline
          inputStyle={styles.bodyInput}
          {...getSelectionProps('body')}
        />
        <View style={styles.placeholders}>
          {PLACEHOLDERS.map((placeholder) => (
            <Chip
              key={placeholder}
              compact
              tone="primary"
              icon="plus"
              label={t(`placeholders.${placeholder}`)}
              accessibilityLabel={t('insertPlaceholder', { name: t(`placeholders.${placeholder}`) })}
              onPress={() => insertPlaceholder(placeholder)}
            />
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.xs },
  bodyInput: { minHeight: 192 },
  placeholders: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
