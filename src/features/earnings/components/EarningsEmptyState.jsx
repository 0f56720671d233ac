import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import ScreenScrollView from '../../../components/ScreenScrollView';
import PayoutRates from './PayoutRates';

export default function EarningsEmptyState({ onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScreenScrollView onRefresh={onRefresh}>
      <EmptyState
        icon="wallet-outline"
        title={t('earnings.emptyTitle')}
        message={t('earnings.emptyMessage')}
        action={{
          label: t('assignments.browsePortfolio'),
          onPress: () => navigation.navigate('Portfolio'),
        }}
      />
      <PayoutRates />
    </ScreenScrollView>
  );
}
