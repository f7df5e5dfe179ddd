import { Picker, type PickerProps } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import type { ChoiceProps } from './Choice';
import type { FieldProps } from './Field';

export type SelectFieldProps<Value> = ChoiceProps<Value> & FieldProps;

type Props<Value> = ChoiceProps<Value> &
  Pick<PickerProps, 'style' | 'itemStyle' | 'onFocus' | 'onBlur'>;

/** The system's picker. Its items carry text, so null travels as an empty string. */
export function OptionPicker<Value extends string | null>({
  label,
  options,
  value,
  onChange,
  ...picker
}: Props<Value>): ReactNode {
  return (
    <Picker<string>
      {...picker}
      // The native pickers pass on no `aria-label`.
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value ?? ''}
      onValueChange={(_, index) => {
        const option = options[index];
        if (option) onChange(option.value);
      }}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value ?? ''} />
      ))}
    </Picker>
  );
}
