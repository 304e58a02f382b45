export interface PickerFieldProps {
  mode: 'date' | 'time';
  /** The spoken name. */
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. A date may be empty. */
  value: string;
  /** Any date or time can be chosen, so that the caller can say what is wrong with it. */
  onChange: (value: string) => void;
  isInvalid?: boolean;
}
