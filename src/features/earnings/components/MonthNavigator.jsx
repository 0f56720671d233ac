import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import { formatDate } from '../../../utils/dateFormat';
import { getEarliestPeriod, shiftPeriod } from '../periodRules';

export default function MonthNavigator({ summary, period, onSelectPeriod }) {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center px-1 pt-1">
      <IconButton
        icon="chevron-left"
        label={t('earnings.month.previous')}
        isDisabled={period <= getEarliestPeriod(summary)}
        onPress={() => onSelectPeriod(shiftPeriod(period, -1))}
      />
      <Text
        role="heading"
        aria-level={2}
        aria-live="polite"
        variant="control"
        className="flex-1 text-center"
      >
        {formatDate(period, 'monthYear')}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('earnings.month.next')}
        isDisabled={period >= summary.currentPeriod}
        onPress={() => onSelectPeriod(shiftPeriod(period, 1))}
      />
    </View>
  );
}
