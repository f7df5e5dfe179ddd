import type { FieldProps } from './Field';

export interface DateTimeFieldProps extends FieldProps {
  /** An ISO time, shown in the phone's zone. */
  value: string | null;
  /** Where the picker starts while there is no value. */
  now: string;
  placeholder?: string;
  /** Called only when the user picks a time, so an untouched value keeps its seconds. */
  onChange: (value: string) => void;
}
