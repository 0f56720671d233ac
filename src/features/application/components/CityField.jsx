import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Chip from '../../../components/Chip';
import Text from '../../../components/Text';
import TextField from '../../../components/TextField';
import { usePlatformSettings } from '../../../hooks/usePlatformSettings';
import { isSameCity, suggestCities } from '../cityRules';

/** A text input that suggests the served cities and accepts any other. */
export default function CityField({ control, name, onSelectSuggestion, ...fieldProps }) {
  const { t } = useTranslation();
  const text = useWatch({ control, name });
  const { touchedFields } = useFormState({ control, name });
  const servedCities = usePlatformSettings().data?.cities ?? [];
  const suggestions = suggestCities(servedCities, text);
  const isUnserved =
    servedCities.length > 0 &&
    text.trim() !== '' &&
    !servedCities.some((city) => isSameCity(city, text));
  // Until the field first loses the focus, text that has suggestions may be unfinished.
  const isFinished = touchedFields[name] || suggestions.length === 0;

  return (
    <View className="gap-2">
      <TextField
        control={control}
        name={name}
        icon="map-marker-outline"
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="addressCity"
        {...fieldProps}
      />
      {suggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {suggestions.map((city) => (
            <Chip
              key={city}
              label={city}
              isSelected={isSameCity(city, text)}
              onPress={() => onSelectSuggestion(city)}
              className="max-w-full"
            />
          ))}
        </View>
      )}
      {isUnserved && isFinished && (
        <Text variant="caption" color="secondary">
          {t('application.registration.cityUnserved', { city: text.trim() })}
        </Text>
      )}
    </View>
  );
}
