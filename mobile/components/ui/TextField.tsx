import { use, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { space, useTheme } from '@/theme';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { SubmitContext } from './SubmitContext';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

/** The keypad and habits of an e-mail address. */
export const EMAIL_INPUT = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

/** For someone else's name and phone, which the user's own must not fill in. */
export const NAME_INPUT = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
} as const;
export const PHONE_INPUT = { inputMode: 'tel', autoComplete: 'off' } as const;

export function TextField({
  label,
  required,
  hint,
  error,
  style,
  ...input
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const field = useFieldStyles();
  const [focused, setFocused] = useState(false);
  const submit = use(SubmitContext);
  const invalid = Boolean(error);
  return (
    <Field label={label} required={required} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-required={required}
        aria-invalid={invalid}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        onSubmitEditing={() => submit?.()}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[
          field.box,
          field.input,
          input.multiline && styles.multiline,
          focused && field.active,
          invalid && field.invalid,
          style,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 104,
    maxHeight: 220,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
});
