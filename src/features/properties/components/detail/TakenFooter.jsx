import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import Notice from '../../../../components/Notice';
import ScreenFooter from '../../../../components/ScreenFooter';

export default function TakenFooter() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScreenFooter>
      <Notice
        tone="warning"
        title={t('properties.reserve.takenTitle')}
        message={t('properties.reserve.takenMessage')}
      />
      <Button
        label={t('properties.reserve.findAnother')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Portfolio' }, { pop: true })}
      />
    </ScreenFooter>
  );
}
