import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { colors } from '../../styles/theme';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

const verbatimInput = { autoCapitalize: 'none', autoCorrect: false } as const;

const inputPropsByKind = {
  text: {},
  email: { ...verbatimInput, inputMode: 'email' },
  password: verbatimInput,
  digits: { ...verbatimInput, inputMode: 'numeric' },
  pin: { ...verbatimInput, inputMode: 'numeric', maxLength: 4, autoComplete: 'off' },
} as const;

type TextFieldProps = FieldProps &
  Omit<InputProps, 'isInvalid'> & {
    /** Selects the keyboard. `password` and `pin` also mask the text. */
    kind?: keyof typeof inputPropsByKind;
  };

export function TextField({
  label,
  hint,
  error,
  labelAccessory,
  style,
  kind = 'text',
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const isSecret = kind === 'password' || kind === 'pin';
  const revealButton = (
    <IconButton
      icon={isRevealed ? 'eye-slash' : 'eye'}
      label={t(isRevealed ? 'hideSecret' : 'showSecret')}
      variant="plain"
      color={colors.textMuted}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <Field label={label} hint={hint} error={error} labelAccessory={labelAccessory} style={style}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        isInvalid={Boolean(error)}
        secureTextEntry={isSecret && !isRevealed}
        trailing={isSecret ? revealButton : undefined}
        {...inputPropsByKind[kind]}
        {...inputProps}
      />
    </Field>
  );
}

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A TextField bound to a react-hook-form string field. The error's message is shown as it is. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      onBlur={onBlur}
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      error={error?.message}
    />
  );
}
