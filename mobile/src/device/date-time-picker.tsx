/** The whole control: it shows the value and opens the system's picker. It draws no label. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A wall value with no zone: `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
  accessibilityLabel: string;
  /** `YYYY-MM-DD`, included. */
  minimumDate?: string;
  maximumDate?: string;
}
