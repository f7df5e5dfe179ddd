import type { ReactNode } from 'react';
import { View } from 'react-native';
import { fonts, radius, size, space, themedStyles, typeScale } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  required?: boolean;
  hint?: string;
  error?: string;
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  required,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="small" strong color="textSecondary">
        {label}
        {required && (
          <Text variant="small" color="danger">
            {' *'}
          </Text>
        )}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface ValueBoxProps {
  text: string;
  icon: IconName;
  empty?: boolean;
  active?: boolean;
  invalid?: boolean;
}

/** The face of a field whose value is picked, not typed. */
export function ValueBox({ text, icon, empty, active, invalid }: ValueBoxProps): ReactNode {
  const styles = useFieldStyles();
  return (
    <View
      aria-hidden
      style={[styles.box, styles.row, active && styles.active, invalid && styles.invalid]}
    >
      <Text color={empty ? 'textMuted' : 'text'} style={styles.value}>
        {text}
      </Text>
      <Icon name={icon} size={18} />
    </View>
  );
}

export const useFieldStyles = themedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    minHeight: size.control,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: {
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  active: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  value: { flex: 1, paddingVertical: space.sm },
}));
