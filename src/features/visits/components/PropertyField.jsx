import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import Field from '../../../components/Field';
import InputFrame from '../../../components/InputFrame';
import { useThemeColors } from '../../../styles/theme';
import PickerButton from './PickerButton';
import PickerSheet from './PickerSheet';

const ICON = 'office-building-outline';

const INLINE_PICKER_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: 46,
  marginHorizontal: 10,
  borderWidth: 0,
  backgroundColor: 'transparent',
  fontFamily: 'Inter_400Regular',
  fontSize: 16,
};

function renderItems(options) {
  return options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);
}

/** On iOS the Picker is a tall wheel, so it opens in a sheet. */
function WheelPicker({ label, options, value, isInvalid, onChange }) {
  const colors = useThemeColors();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton
        label={label}
        text={options.find((option) => option.value === value).label}
        icon={ICON}
        hasChevron
        isPlaceholder={value === ''}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        isOpen={isOpen}
        title={label}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
        renderPicker={(selectedValue, onValueChange) => (
          <Picker
            accessibilityLabel={label}
            selectedValue={selectedValue}
            onValueChange={onValueChange}
            itemStyle={{ color: colors.foreground }}
          >
            {renderItems(options)}
          </Picker>
        )}
      />
    </>
  );
}

/** On Android the Picker shows its value and opens its own dialog. */
function DialogPicker({ label, options, value, isInvalid, onChange }) {
  const colors = useThemeColors();

  return (
    <InputFrame icon={ICON} isInvalid={isInvalid}>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={onChange}
        dropdownIconColor={colors.tertiary}
        style={[INLINE_PICKER_STYLE, { color: value === '' ? colors.tertiary : colors.foreground }]}
      >
        {renderItems(options)}
      </Picker>
    </InputFrame>
  );
}

const PlatformPicker = Platform.OS === 'ios' ? WheelPicker : DialogPicker;

export default function PropertyField({ control, properties }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'propertyId' });

  // A native picker always selects an item and tracks it by index, so the placeholder is an item
  // and stays in the list.
  const hasChoice = properties.some(({ id }) => id === field.value);
  const options = [
    { value: '', label: t('visits.form.chooseProperty') },
    ...properties.map(({ id, addressLine }) => ({ value: id, label: addressLine })),
  ];
  const label = t('visits.form.property');

  return (
    <Field label={label} errorMessage={fieldState.error && t(fieldState.error.message)}>
      <PlatformPicker
        label={label}
        options={options}
        value={hasChoice ? field.value : ''}
        isInvalid={fieldState.invalid}
        onChange={field.onChange}
      />
    </Field>
  );
}
