import type { DatePicker, InlineDatePickerProps } from '@inbox/mobile/src/device/device';
import type { ReactNode } from 'react';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Returns the local time in the format of the input's `value` attribute. */
function formatInputValue(date: Date, mode: InlineDatePickerProps['mode']): string {
  const localDate = new Date(date.getTime() - date.getTimezoneOffset() * MILLISECONDS_PER_MINUTE);
  const pattern = mode === 'date' ? 'YYYY-MM-DD' : 'YYYY-MM-DDThh:mm';
  return localDate.toISOString().slice(0, pattern.length);
}

function DateInput({
  mode,
  value,
  minimumDate,
  colorScheme,
  accessibilityLabel,
  onChange,
}: InlineDatePickerProps): ReactNode {
  function handleChange(inputValue: string): void {
    if (inputValue !== '') {
      // A date without a time would be parsed as UTC.
      onChange(new Date(mode === 'date' ? `${inputValue}T00:00` : inputValue));
    }
  }

  return (
    <input
      type={mode === 'date' ? 'date' : 'datetime-local'}
      aria-label={accessibilityLabel}
      defaultValue={formatInputValue(value, mode)}
      min={minimumDate && formatInputValue(minimumDate, mode)}
      onChange={(event) => handleChange(event.target.value)}
      className="date-input"
      style={{ colorScheme }}
    />
  );
}

export const browserDatePicker: DatePicker = { presentation: 'inline', View: DateInput };
