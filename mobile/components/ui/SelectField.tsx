import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';
import { fonts, themedStyles, typeScale } from '@/theme';
import { Field, ValueBox } from './Field';
import { OptionPicker, type SelectFieldProps } from './OptionPicker';
import { Touchable } from './Touchable';

/** iOS unfolds a wheel below the field. Elsewhere the system's menu lies unseen on top of it. */
export function SelectField<Value extends string | null>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [active, setActive] = useState(false);
  const text = options.find((option) => option.value === value)?.label ?? t('common.notSet');
  const choice = { label: field.label, options, value, onChange };
  const face = (
    <ValueBox
      text={text}
      icon="chevron-down"
      empty={!value}
      active={active}
      invalid={Boolean(field.error)}
    />
  );

  if (Platform.OS === 'ios') {
    const toggle = (): void => {
      Keyboard.dismiss();
      setActive(!active);
    };
    return (
      <Field {...field}>
        <Touchable
          role="button"
          aria-label={field.label}
          aria-valuetext={text}
          aria-expanded={active}
          onPress={toggle}
        >
          {face}
        </Touchable>
        {active && <OptionPicker {...choice} itemStyle={styles.item} />}
      </Field>
    );
  }
  return (
    <Field {...field}>
      <View>
        {face}
        <View style={styles.cover}>
          <OptionPicker
            {...choice}
            onFocus={() => setActive(true)}
            onBlur={() => setActive(false)}
            style={[styles.item, styles.menu]}
          />
        </View>
      </View>
    </Field>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  item: { fontFamily: fonts.regular, fontSize: typeScale.body.fontSize, color: colors.text },
  // Android's screen reader skips a view that is wholly transparent.
  cover: { position: 'absolute', inset: 0, opacity: Platform.select({ web: 0, default: 0.01 }) },
  menu: { flex: 1, cursor: 'pointer', backgroundColor: colors.card },
}));
