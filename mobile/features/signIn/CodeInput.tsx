import { CODE_LENGTH } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { Field, useFieldStyles } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { space, themedStyles, typeScale } from '@/theme';

interface Props {
  value: string;
  error: string | undefined;
  onChange: (code: string) => void;
}

/** The digits of what was typed or pasted. Whatever is added to a whole code starts a new one. */
function codeAfterEdit(before: string, text: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const overflows = digits.length > CODE_LENGTH && digits.startsWith(before);
  return digits.slice(overflows ? before.length : 0).slice(0, CODE_LENGTH);
}

export function CodeInput({ value, error, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const field = useFieldStyles();
  return (
    <Field label={t('signIn.code')} error={error}>
      <CodeField
        aria-label={t('signIn.code')}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        cellCount={CODE_LENGTH}
        // A pasted code may come with spaces, which the default limit would count.
        maxLength={undefined}
        value={value}
        onChangeText={(text) => onChange(codeAfterEdit(value, text))}
        rootStyle={styles.cells}
        textInputStyle={styles.input}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[
              field.box,
              styles.cell,
              isFocused && field.active,
              Boolean(error) && field.invalid,
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.5}>
              {symbol}
            </Text>
          </View>
        )}
      />
    </Field>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cells: { gap: space.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 56,
    paddingHorizontal: 0,
  },
  // Safari zooms in on an input with smaller text, even an unseen one.
  input: {
    fontSize: typeScale.body.fontSize,
    color: colors.text,
    opacity: Platform.select({ web: 0, default: 0.015 }),
  },
}));
