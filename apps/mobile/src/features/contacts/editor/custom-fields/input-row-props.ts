export interface InputRowProps {
  label: string;
  /** Empty when the field has no value. */
  value: string;
  onChange: (value: string) => void;
}
