import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';

export default function MissingVisit() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="calendar-remove-outline"
      tone="neutral"
      title={t('visits.detail.missingTitle')}
      message={t('visits.detail.missingMessage')}
      action={{
        label: t('visits.detail.openAgenda'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Agenda' }, { pop: true }),
      }}
    />
  );
}
