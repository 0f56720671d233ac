import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import Card from '../../../components/Card';
import FieldError from '../../../components/FieldError';
import Icon from '../../../components/Icon';
import LinkButton from '../../../components/LinkButton';
import Text from '../../../components/Text';

export default function ConsentField({ control, name }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    field: { value: isChecked, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const uncheckedColor = error ? 'error' : 'tertiary';

  return (
    <Card>
      <Pressable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={t('application.registration.consent')}
        onPress={() => onChange(!isChecked)}
        className="flex-row gap-3 px-4 pb-3 pt-4 active:opacity-70"
      >
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={isChecked ? 'link' : uncheckedColor}
        />
        <Text variant="detail" className="flex-1">
          {t('application.registration.consent')}
        </Text>
      </Pressable>
      <View className="items-start gap-3 pb-4 pl-[52px] pr-4">
        <LinkButton
          label={t('common.readPrivacyNotice')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
        {error && <FieldError message={t(error.message)} />}
      </View>
    </Card>
  );
}
