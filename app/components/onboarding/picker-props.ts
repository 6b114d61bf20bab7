export interface PickerProps<Value> {
  /** Null before the first choice. */
  value: Value | null;
  onChange: (value: Value) => void;
}
