/** A date is `YYYY-MM-DD` and a time is `HH:mm`. Neither passes through a time zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** The field's label. */
  title: string;
  initialValue: string;
  onPick: (value: string) => void;
  onCancel: () => void;
}
