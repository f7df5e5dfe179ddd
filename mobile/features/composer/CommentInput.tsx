import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useFieldStyles } from '@/components/ui/Field';
import { size, useTheme } from '@/theme';

interface Props extends TextInputProps {
  error: string | undefined;
  /** It grows with its text up to this height, and then scrolls. */
  maxHeight: number;
  /** Ctrl+Enter or Cmd+Enter, in a browser. */
  onSendKeys: () => void;
}

export function CommentInput({ error, maxHeight, onSendKeys, ...input }: Props): ReactNode {
  const { colors } = useTheme();
  const field = useFieldStyles();
  const [focused, setFocused] = useState(false);
  const invalid = Boolean(error);
  return (
    <TextInput
      multiline
      aria-invalid={invalid}
      accessibilityHint={error}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      onKeyPress={({ nativeEvent }) => {
        const { key, ctrlKey, metaKey } = nativeEvent as KeyboardEvent;
        if (key === 'Enter' && (ctrlKey || metaKey)) onSendKeys();
      }}
      {...input}
      style={[
        field.box,
        field.input,
        styles.input,
        { maxHeight },
        focused && field.active,
        invalid && field.invalid,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingTop: 10,
    paddingBottom: 10,
    // A phone's input grows by itself, and a browser's only when asked to.
    ...Platform.select<object>({ web: { fieldSizing: 'content' } }),
  },
});
