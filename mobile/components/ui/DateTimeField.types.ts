import type { FieldProps } from './Field';

/** The value while a browser's field holds only part of a time, which must not be saved. */
export const HALF_TYPED = 'half-typed';

export interface DateTimeFieldProps extends FieldProps {
  /** An ISO time, shown in the phone's zone, or `HALF_TYPED`. */
  value: string | null;
  /** Where the picker starts while there is no value. */
  now: string;
  placeholder?: string;
  /** Called only when the user changes it, so an untouched value keeps its seconds. */
  onChange: (value: string | null) => void;
}
