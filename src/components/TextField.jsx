import identity from 'lodash/identity';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { useThemeColors } from '../styles/theme';
import Field from './Field';
import InputFrame from './InputFrame';

/**
 * The text input of the react-hook-form field `name`. The field's error message is a translation
 * key. `formatText` rewrites the text as it is typed. Other props go to TextInput.
 */
export default function TextField({
  control,
  name,
  label,
  icon,
  hint,
  trailing,
  formatText = identity,
  className,
  ...inputProps
}) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control, name });

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <Field label={label} hint={hint} errorMessage={error && t(error.message)} className={className}>
      <InputFrame icon={icon} isInvalid={invalid} isFocused={isFocused}>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={(text) => onChange(formatText(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          placeholderTextColor={colors.tertiary}
          cursorColor={colors.link}
          maxFontSizeMultiplier={2}
          // iOS scrolls the form to a focused multiline input only if the input does not scroll.
          scrollEnabled={!inputProps.multiline}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 self-stretch px-3.5 py-3 font-regular text-input text-foreground ${inputProps.multiline ? 'min-h-24' : ''}`}
          {...inputProps}
        />
        {trailing}
      </InputFrame>
    </Field>
  );
}
