import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';

import { useThemeColors } from '../../../src/styles/theme';
import MonthCalendar from './MonthCalendar';

function TimeInput({ value, onChange }) {
  const colors = useThemeColors();

  return (
    <input
      type="time"
      aria-label="Time"
      defaultValue={lightFormat(value, 'HH:mm')}
      // The value is empty while a segment is being typed.
      onChange={({ target }) => target.value && onChange(parse(target.value, 'HH:mm', value))}
      style={{
        alignSelf: 'center',
        margin: 16,
        padding: '16px 24px',
        borderRadius: 16,
        font: '40px Inter_600SemiBold',
        color: colors.foreground,
        background: colors.muted,
        colorScheme: 'light dark',
      }}
    />
  );
}

/** The `mode`, `value`, `minimumDate` and `onValueChange` API of datetimepicker's iOS component. */
export default function DateTimePicker({ mode, value, minimumDate, onValueChange }) {
  const Picker = mode === 'date' ? MonthCalendar : TimeInput;

  return (
    <Picker
      value={value}
      minimumDate={minimumDate}
      onChange={(date) => onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date)}
    />
  );
}
