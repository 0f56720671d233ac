import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import Field from '../../../components/Field';
import { useNativeModules } from '../../../contexts/NativeModulesContext';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useThemeColors } from '../../../styles/theme';
import { uses24HourClock } from '../../../utils/locale';
import PickerButton from './PickerButton';
import PickerSheet from './PickerSheet';

const ICONS = { date: 'calendar-outline', time: 'clock-outline' };
const MONDAY = 1;

/** A field for the Date `value` in `mode` 'date' or 'time': a dialog on Android, a sheet on iOS. */
export default function DateTimeField({
  mode,
  label,
  value,
  minimumDate,
  text,
  isInvalid,
  onChange,
}) {
  const { DateTimePicker, DateTimePickerAndroid } = useNativeModules();
  const colors = useThemeColors();
  const isNarrow = useIsNarrow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // The component API would open the dialog again whenever the form renders.
  function openDialog() {
    Keyboard.dismiss();
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      is24Hour: uses24HourClock(),
      firstDayOfWeek: MONDAY,
      onValueChange: (event, date) => onChange(date),
    });
  }

  return (
    <Field label={label} className={isNarrow ? 'grow' : 'flex-1'}>
      <PickerButton
        label={label}
        text={text}
        icon={ICONS[mode]}
        isInvalid={isInvalid}
        onPress={Platform.OS === 'android' ? openDialog : () => setIsSheetOpen(true)}
      />
      <PickerSheet
        isOpen={isSheetOpen}
        title={label}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetOpen(false)}
        renderPicker={(pickerValue, onPickerChange) => (
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={pickerValue}
            minimumDate={minimumDate}
            onValueChange={(event, date) => onPickerChange(date)}
            accentColor={colors.link}
            style={{ alignSelf: 'center' }}
          />
        )}
      />
    </Field>
  );
}
