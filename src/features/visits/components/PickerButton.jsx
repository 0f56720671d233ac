import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import Icon from '../../../components/Icon';
import InputFrame from '../../../components/InputFrame';
import Text from '../../../components/Text';

/** A picker's value `text`, framed like a text input. */
export default function PickerButton({
  label,
  text,
  icon,
  hasChevron = false,
  isPlaceholder = false,
  isInvalid,
  onPress,
}) {
  const { t } = useTranslation();

  return (
    <Pressable
      role="button"
      aria-label={t('visits.form.pickerValue', { label, value: text })}
      onPress={onPress}
      className="active:opacity-70"
    >
      <InputFrame icon={icon} isInvalid={isInvalid}>
        <Text
          variant="input"
          color={isPlaceholder ? 'tertiary' : 'foreground'}
          className="shrink grow py-3 pl-3.5 pr-2"
        >
          {text}
        </Text>
        {hasChevron && (
          <View className="pr-3">
            <Icon name="chevron-down" color="tertiary" />
          </View>
        )}
      </InputFrame>
    </Pressable>
  );
}
