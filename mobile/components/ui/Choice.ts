export interface Choice<Value> {
  value: Value;
  label: string;
}

/** What every control that picks one of several takes. */
export interface ChoiceProps<Value, Extra = unknown> {
  label: string;
  options: readonly (Choice<Value> & Extra)[];
  value: Value | undefined;
  onChange: (value: NoInfer<Value>) => void;
}
