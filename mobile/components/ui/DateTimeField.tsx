import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { formatDateTime } from '@/i18n/time';
import { useTheme } from '@/theme';
import type { DateTimeFieldProps } from './DateTimeField.types';
import { Field, ValueBox } from './Field';
import { Touchable } from './Touchable';

/** Android has no picker for both, so it asks for the day and then for the time on that day. */
function askDayThenTime(start: Date, onPicked: (time: Date) => void): void {
  DateTimePickerAndroid.open({
    mode: 'date',
    value: start,
    onValueChange: (_, day) =>
      DateTimePickerAndroid.open({
        mode: 'time',
        value: day,
        onValueChange: (_, time) => onPicked(time),
      }),
  });
}

export function DateTimeField({
  value,
  now,
  placeholder,
  onChange,
  ...field
}: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const [unfolded, setUnfolded] = useState(false);
  const start = new Date(value ?? now);
  const text = value ? formatDateTime(value, now) : (placeholder ?? t('common.notSet'));

  const pick = (time: Date): void => {
    const picked = time.toISOString();
    if (formatDateTime(picked, now) !== text) onChange(picked);
  };
  const open = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') askDayThenTime(start, pick);
    else setUnfolded(!unfolded);
  };

  return (
    <Field {...field}>
      <Touchable role="button" aria-label={field.label} aria-valuetext={text} onPress={open}>
        <ValueBox
          text={text}
          icon="calendar-outline"
          empty={!value}
          active={unfolded}
          invalid={Boolean(field.error)}
        />
      </Touchable>
      {unfolded && (
        <DateTimePicker
          mode="datetime"
          display="spinner"
          themeVariant={scheme}
          value={start}
          onValueChange={(_, time) => pick(time)}
        />
      )}
    </Field>
  );
}
