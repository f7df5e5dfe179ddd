import { LIMITS } from '@rovedesk/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { size, space, useTheme } from '@/theme';
import { useFieldStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchBox({
  label,
  placeholder = label,
  value,
  onChangeText,
  style,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const field = useFieldStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[field.box, field.row, styles.box, focused && field.active, style]}>
      <Icon name="search-outline" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={LIMITS.search}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[field.input, styles.input]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: size.target, paddingRight: space.xs },
  input: { flex: 1, minWidth: 0, minHeight: size.target, padding: 0 },
});
