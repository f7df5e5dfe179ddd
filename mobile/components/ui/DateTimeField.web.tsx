import { MINUTE_MS } from '@rovedesk/core';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { fonts, radius, size, space, typeScale, useTheme } from '@/theme';
import { HALF_TYPED, type DateTimeFieldProps } from './DateTimeField.types';
import { Field } from './Field';

/** The input takes the time on the wall, to the minute and with no zone. */
function toWallClock(time: string): string {
  const date = new Date(time);
  const shifted = new Date(date.getTime() - date.getTimezoneOffset() * MINUTE_MS);
  return shifted.toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

export function DateTimeField({
  value,
  onChange,
  label,
  required,
  hint,
  error,
}: DateTimeFieldProps): ReactNode {
  const { colors } = useTheme();
  // A year passes through 0002 and 0020 on its way to 2027.
  const [halfTyped, setHalfTyped] = useState<string | null>(null);
  const time = value === HALF_TYPED ? null : value;
  const input = useRef<HTMLInputElement>(null);

  // React takes a half-typed input for an empty one, and so would never clear it.
  useEffect(() => {
    if (value === null && input.current) input.current.value = '';
  }, [value]);

  function reportIfIncomplete(typed: HTMLInputElement): void {
    if (!typed.validity.valid) onChange(HALF_TYPED);
    else if (typed.value === '' && value !== null) onChange(null);
  }

  return (
    <Field label={label} required={required} hint={hint} error={error}>
      <input
        ref={input}
        type="datetime-local"
        aria-label={label}
        aria-invalid={Boolean(error)}
        min="1971-01-01T00:00"
        max="9997-12-31T23:59"
        value={halfTyped ?? (time ? toWallClock(time) : '')}
        onChange={({ target }) => {
          const complete = target.value !== '' && target.validity.valid;
          setHalfTyped(complete ? null : target.value);
          if (complete) onChange(new Date(target.value).toISOString());
          else reportIfIncomplete(target);
        }}
        // To a browser, a date without its time has no value and is no change.
        onKeyUp={({ currentTarget }) => reportIfIncomplete(currentTarget)}
        onBlur={() => setHalfTyped(null)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: size.control,
          paddingInline: space.md,
          border: `1px solid ${error ? colors.danger : colors.border}`,
          borderRadius: radius.control,
          outlineColor: colors.primary,
          background: colors.card,
          color: time ? colors.text : colors.textMuted,
          fontFamily: fonts.regular,
          fontSize: typeScale.body.fontSize,
        }}
      />
    </Field>
  );
}
